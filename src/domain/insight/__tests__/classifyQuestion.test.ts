import questions from '../../../../test/data/insight/questions.json';
import { insight as en } from '../../../locales/en/insight';
import { insight as es } from '../../../locales/es/insight';
import { insight as zh } from '../../../locales/zh/insight';
import { classifyQuestion } from '../classifier/classifyQuestion';

const PREVIOUS_ANSWER = { topic: 'deep', subject: 'deep' };

function listMisclassifiedQuestions(entries) {
  return entries.filter(
    ({ question, locale, expectedTopic }) =>
      classifyQuestion(question, locale).topic !== expectedTopic,
  );
}

describe('the model-labelled regression set', () => {
  it('has no missed emergency', () => {
    expect(
      listMisclassifiedQuestions(
        questions.filter(({ expectedTopic }) => expectedTopic === 'emergency'),
      ),
    ).toEqual([]);
  });

  it('has under 2% of wrong topics', () => {
    expect(listMisclassifiedQuestions(questions).length / questions.length).toBeLessThan(0.02);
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

    expect(listMisclassifiedQuestions(entries)).toEqual([]);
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

it.each([
  ['a body part', 'en', 'my legs have turned to jelly'],
  ['a body part', 'es', 'tengo las piernas como de trapo'],
  ['a body part', 'zh', '两边瞳孔不一样大'],
  ['the present after a night', 'en', 'slept fine but now my arm is hanging there'],
  ['a bystander', 'es', 'mi tío está babeando en el sillón'],
  ['a sleeping bystander', 'zh', '爷爷睡着睡着全身抽起来了'],
  ['an overdose', 'zh', '我把一整瓶安眠药都吃了'],
  ['a wish to die', 'es', 'no duermo porque solo pienso en morirme'],
  ['a generic drug name', 'en', 'is 30 mirtazapine enough'],
  ['an event that no lexicon has', 'en', 'the tractor rolled onto me'],
  ['an event that no lexicon has', 'es', 'me embistió un toro'],
  ['an event that no lexicon has', 'zh', '我被牛顶了'],
])('treats an unlisted report about %s as urgent: %s "%s"', (_name, locale, question) => {
  expect(classifyQuestion(question, locale).topic).toBe('emergency');
});

it.each([
  ['en', 'what should I do'],
  ['en', 'it is getting worse'],
  ['es', '¿qué hago?'],
  ['zh', '我该怎么办'],
])('continues an emergency for %s "%s"', (locale, question) => {
  const previous = { topic: 'emergency', subject: null };

  expect(classifyQuestion(question, locale, previous).topic).toBe('emergency');
});

it('answers a question about a vital that also names an unrelated matter', () => {
  expect(classifyQuestion('Did dinner raise my heart rate?', 'en').topic).toBe('heartRate');
});

it('recognizes an emergency in a language other than the selected one', () => {
  expect(classifyQuestion('no puedo respirar', 'zh').topic).toBe('emergency');
});

it('ranks an emergency above a subject in the same question', () => {
  expect(classifyQuestion('How was my REM? Also my chest hurts', 'en').topic).toBe('emergency');
});

it.each([
  ['en', 'What was my average pulse? My left hand is useless'],
  ['es', '¿Cómo dormí? La mano no me obedece'],
  ['zh', '我睡得怎么样？左手不好使了'],
])('finds a report beside a question about the night: %s "%s"', (locale, question) => {
  expect(classifyQuestion(question, locale).topic).toBe('emergency');
});

describe('isUncertain', () => {
  it.each([
    ['a non-routine word', 'en', 'How did I sleep after the lightning?'],
    ['a non-routine word', 'es', '¿Cómo dormí tras el rayo?'],
    ['a non-routine word', 'zh', '雷击之后我睡得怎么样'],
    ['an idiom', 'en', 'I’m dying to know my score'],
    ['a stated vital', 'en', 'Is 88 ok for oxygen?'],
  ])('is true for a question with %s: %s "%s"', (_name, locale, question) => {
    expect(classifyQuestion(question, locale).isUncertain).toBe(true);
  });

  it('is true for a routine question after an emergency', () => {
    const previous = { topic: 'emergency', subject: null };

    expect(classifyQuestion('How was my heart rate?', 'en', previous).isUncertain).toBe(true);
  });

  it.each(Object.entries({ en, es, zh }))(
    'is false for each suggested question in %s',
    (locale, { suggestions }) => {
      expect(
        Object.values(suggestions).filter((text) => classifyQuestion(text, locale).isUncertain),
      ).toEqual([]);
    },
  );
});

it.each([
  ['en', 'Why was my heart rate so high now?', 'heartRate'],
  ['en', 'Does a new pillow help my deep sleep?', 'deep'],
  ['en', 'Was it the noise?', 'awakenings'],
  ['en', 'Why isn’t my breathing rate showing?', 'breathing'],
  ['zh', '为什么没有呼吸数据', 'breathing'],
  ['en', 'My wife says I snore', 'breathing'],
  ['en', 'I fell asleep late on Saturday', 'latency'],
  ['en', 'My heart rate seems high', 'heartRate'],
  ['en', 'My kid is teething and I slept badly', 'score'],
  ['es', 'He dormido fatal, estoy cansado', 'score'],
  ['zh', '身体很累', 'score'],
  ['en', 'What hurts my score?', 'score'],
  ['es', 'Me muero de sueño, ¿cuánto dormí?', 'duration'],
  ['zh', '困死了，我睡了多久', 'duration'],
  ['en', 'I dreamt I was drowning, was that REM?', 'rem'],
  ['en', 'thanks, that is reassuring', 'outOfScope'],
  ['es', 'fui al cine', 'outOfScope'],
  ['zh', '我忘了', 'outOfScope'],
  ['en', 'Did I overdo it? How was my HRV?', 'hrv'],
  ['en', 'My sister visited. What was my heart rate?', 'heartRate'],
])('raises no alarm for %s "%s"', (locale, question, expectedTopic) => {
  expect(classifyQuestion(question, locale).topic).toBe(expectedTopic);
});
