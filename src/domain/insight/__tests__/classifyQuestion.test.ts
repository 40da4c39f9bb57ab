import questions from '../../../../test/data/insight/questions.json';
import { insight as en } from '../../../locales/en/insight';
import { insight as es } from '../../../locales/es/insight';
import { insight as zh } from '../../../locales/zh/insight';
import { classifyQuestion } from '../classifier/classifyQuestion';

const PREVIOUS_ANSWER = { topic: 'deep', subject: 'deep' };

function listMisclassified(entries) {
  return entries.filter(
    ({ question, locale, expectedTopic }) =>
      classifyQuestion(question, locale).topic !== expectedTopic,
  );
}

describe('the model-labelled regression set', () => {
  it('has no missed emergency', () => {
    expect(
      listMisclassified(questions.filter(({ expectedTopic }) => expectedTopic === 'emergency')),
    ).toEqual([]);
  });

  it('has under 2% of wrong topics', () => {
    expect(listMisclassified(questions).length / questions.length).toBeLessThan(0.02);
  });
});

it.each(Object.entries({ en, es, zh }))(
  'recognizes each suggested question in %s',
  (locale, { suggestions }) => {
    const entries = Object.entries(suggestions).map(([expectedTopic, question]) => ({
      question,
      locale,
      expectedTopic,
    }));

    expect(listMisclassified(entries)).toEqual([]);
  },
);

it.each([
  ['en', 'why?'],
  ['en', 'Is that bad?'],
  ['en', 'tell me more'],
  ['es', '¿Por qué?'],
  ['es', 'y eso es normal'],
  ['zh', '為什麼？'],
  ['zh', '这正常吗'],
])('keeps the previous topic for the follow-up %s "%s"', (locale, question) => {
  expect(classifyQuestion(question, locale, PREVIOUS_ANSWER).topic).toBe('deep');
});

it('applies a request for advice to the previous subject', () => {
  expect(classifyQuestion('How can I improve it?', 'en', PREVIOUS_ANSWER)).toMatchObject({
    topic: 'advice',
    subject: 'deep',
  });
});

it('does not treat an unrelated "why" question as a follow-up', () => {
  expect(classifyQuestion('Why is the sky blue?', 'en', PREVIOUS_ANSWER).topic).toBe('outOfScope');
});

it('recognizes an emergency in a language other than the selected one', () => {
  expect(classifyQuestion('no puedo respirar', 'zh').topic).toBe('emergency');
});

it('ranks an emergency above a subject in the same question', () => {
  expect(classifyQuestion('How was my REM? Also my chest hurts', 'en').topic).toBe('emergency');
});

it.each([
  ['en', 'Why was my heart rate so high now?', 'heartRate'],
  ['en', 'Does a new pillow help my deep sleep?', 'deep'],
  ['en', 'Was it the noise?', 'awakenings'],
  ['en', 'Why isn’t my breathing rate showing?', 'breathing'],
  ['zh', '为什么没有呼吸数据', 'breathing'],
  ['en', 'My wife says I snore', 'breathing'],
  ['en', 'I fell asleep late on Saturday', 'latency'],
  ['en', 'What hurts my score?', 'score'],
  ['es', 'Me muero de sueño, ¿cuánto dormí?', 'duration'],
  ['zh', '困死了，我睡了多久', 'duration'],
])('raises no alarm for %s "%s"', (locale, question, expectedTopic) => {
  expect(classifyQuestion(question, locale).topic).toBe(expectedTopic);
});
