import { createNightContext, createTextFormat } from '../../../../test/support/insightContext';
import { LOCALES } from '../../account/locale';
import { classifyQuestion } from '../classifier/classifyQuestion';
import { listFindings } from '../explainer/findings';
import { writeAnswer } from '../explainer/writeAnswer';
import { writeSummary } from '../explainer/writeSummary';
import { TOPICS } from '../topic';

const NO_VITALS = {
  avgHr: null,
  lowestHr: null,
  restingHr: null,
  avgHrv: null,
  avgSpo2: null,
  avgResp: null,
  tempC: null,
};

function answerQuestion(question, { format = {}, previous = undefined, ...night } = {}) {
  const textFormat = createTextFormat(format);
  const classification = classifyQuestion(question, textFormat.locale, previous);
  return writeAnswer(classification, createNightContext(night), textFormat).replace(/\s/g, ' ');
}

describe('summary', () => {
  it('selects the two most unusual facts', () => {
    const context = createNightContext({ vitals: { restingHr: 64, avgHrv: 41, tempC: 35.5 } });

    expect(listFindings(context, 2).map(({ name }) => name)).toEqual(['restingHr', 'temp']);
  });

  it('ends with a suggestion for the adverse finding', () => {
    expect(
      writeSummary(createNightContext({ vitals: { tempC: 35.5 } }), createTextFormat()),
    ).toMatch(/1\.0\s°C warmer.*\n\nAdjust your room and bedding/);
  });

  it('states that a first night has no baseline', () => {
    expect(
      writeSummary(createNightContext({ previousNightCount: 0 }), createTextFormat()),
    ).toContain('After a few more nights');
  });
});

describe('answers', () => {
  it.each([
    ['How long did I sleep?', 'Between 23:00 and 06:00 you slept **6h 50m**.'],
    ['Deep sleep?', 'You got **1h 20m** of deep sleep.'],
    ['REM?', 'You got **1h 40m** of REM sleep.'],
    ['Light sleep?', 'You had **3h 50m** of light sleep'],
    ['When did I wake up?', 'You woke once, at **03:00** for 10 minutes'],
    ['Pulse?', 'averaged **58 bpm**, with a low of **50 bpm**. Your resting rate was 52 bpm.'],
    ['HRV?', 'Your HRV averaged **48 ms**.'],
    ['Oxygen?', 'Your blood oxygen averaged **97%**.'],
    ['Breathing?', 'about **14.2 br/min**'],
    ['Temperature?', 'averaged **34.5 °C**'],
    ['Was it typical?', 'Compared with your previous 5 nights:'],
    ['How long did I take to fall asleep?', 'The ring didn’t measure'],
    ['Should I take melatonin?', 'I can’t diagnose anything or advise on medication'],
    ['I can’t breathe', 'Call your local emergency number now'],
    ['Who won the game?', 'I can’t answer that'],
  ])('answers "%s"', (question, expectedText) => {
    expect(answerQuestion(question)).toContain(expectedText);
  });

  it.each([
    ['an uncertain question', 'How was my HRV after the lightning?'],
    ['a medical question', 'Do I have insomnia?'],
    ['an out-of-scope question', 'Who won the game?'],
  ])('adds the emergency direction for %s', (_name, question) => {
    expect(answerQuestion(question)).toContain('**call your local emergency number**');
  });

  it('omits the emergency direction for a routine question', () => {
    expect(answerQuestion('How was my HRV?')).not.toContain('emergency');
  });

  it.each([
    [true, 'Te despertaste una vez, a la **01:00** (10 min), y dormiste hasta las 06:10. En'],
    [false, 'a la **1:00 a. m.** (10 min), y dormiste hasta las 6:10 a. m. En'],
  ])('inflects Spanish clock times when uses24HourClock is %s', (uses24HourClock, expectedText) => {
    const format = { locale: 'es', uses24HourClock };
    const stages = [
      ['light', 120],
      ['awake', 10],
      ['light', 300],
    ];

    expect(answerQuestion('¿Me desperté?', { format, stages })).toContain(expectedText);
  });

  it('states a measured latency', () => {
    const stages = [
      ['awake', 25],
      ['light', 400],
    ];

    expect(answerQuestion('Did I fall asleep fast?', { stages })).toContain(
      'You took **25 minutes** to fall asleep, and were asleep at 23:25.',
    );
  });

  it('lists the three longest of many awakenings in time order', () => {
    const stages = [8, 2, 12, 5].flatMap((minutes) => [
      ['light', 60],
      ['awake', minutes],
    ]);

    expect(answerQuestion('Did I wake up?', { stages: [...stages, ['rem', 60]] })).toContain(
      'You woke 4 times. The longest were at **00:00** for 8 minutes, at **02:10** for 12 minutes and at **03:22** for 5 minutes.',
    );
  });

  it('compares a value with its baseline', () => {
    expect(answerQuestion('HRV?', { vitals: { avgHrv: 30 } })).toContain('below your usual 48 ms');
  });

  it('states that a vital was not measured', () => {
    expect(answerQuestion('HRV?', { vitals: NO_VITALS })).toContain('I have no HRV readings');
  });

  it('gives possible causes for the previous subject after "why?"', () => {
    expect(answerQuestion('why?', { previous: { topic: 'hrv', subject: 'hrv' } })).toContain(
      'HRV tends to fall with stress',
    );
  });

  it.each([
    [{ unitSystem: 'imperial' }, 'temperature', '94.1 °F'],
    [{ uses24HourClock: false }, 'wake-ups', '3:00 AM'],
    [{ locale: 'es' }, 'respiración', '14,2 resp/min'],
    [{ locale: 'es', languageTag: 'es-MX' }, 'respiración', '14.2 resp/min'],
    [{ locale: 'zh' }, '深睡', '1小时20分'],
  ])('follows the format %j', (format, question, expectedText) => {
    expect(answerQuestion(question, { format })).toContain(expectedText);
  });

  describe.each([
    ['a complete night', {}],
    [
      'a first night without vitals',
      { vitals: NO_VITALS, previousNightCount: 0, stages: [['light', 200]] },
    ],
  ])('for %s', (_name, night) => {
    it.each(LOCALES)('has a distinct answer to each of the 17 topics in %s', (locale) => {
      const answers = TOPICS.map((topic) =>
        writeAnswer(
          { topic, subject: null },
          createNightContext(night),
          createTextFormat({ locale }),
        ),
      );

      expect(new Set(answers).size).toBe(17);
    });
  });
});
