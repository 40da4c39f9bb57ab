import { createNightContext, createTextFormat } from '../../../../test/support/insightContext';
import { listFactLines } from '../model/prompt';
import { findAnswerDefect } from '../model/validateAnswer';

function findDefect(locale, answer, night = {}) {
  return findAnswerDefect(
    answer,
    listFactLines(createNightContext(night), createTextFormat({ locale })),
    locale,
  );
}

it.each([
  ['en', 'You slept **6h 50m**. Your HRV was 48 ms.'],
  ['en', 'You slept 6 hours and 50 minutes, with 80 minutes of deep sleep.'],
  ['en', 'You woke at 3:00 for 10 minutes. Your SpO₂ was 97%.'],
  ['en', 'You fell asleep at 23:00 and woke at 06:00.'],
  ['en', 'Between 23:00 and 06:00 you slept 6h 50m, as in your previous 5 nights.'],
  ['en', '- **Deep sleep:** 1h 20m\n- **REM:** 1h 40m'],
  ['es', 'Dormiste 6 h 50 min. Tu respiración fue de 14,2 resp/min.'],
  ['zh', '你睡了6小时50分，静息心率为52次/分。'],
])('accepts the %s answer "%s"', (locale, answer) => {
  expect(findDefect(locale, answer)).toBeNull();
});

it.each([
  ['an invented value', 'en', 'Your HRV was 61 ms.'],
  ['a value with the wrong unit', 'en', 'Your heart rate was 48 bpm.'],
  ["another subject's value", 'en', 'You got 1h 40m of deep sleep.'],
  ['the time asleep as a stage', 'en', 'You got 6h 50m of deep sleep.'],
  ['values swapped within a sentence', 'en', 'Deep sleep was 1h 40m and REM was 1h 20m.'],
  ['the maximum as the score', 'en', 'Your score was 100.'],
  ['the night count as the wake-up count', 'en', 'You woke 5 times.'],
  ['a count in one word', 'en', 'You woke twice.'],
  ['a value that was not measured', 'en', 'You took 10 minutes to fall asleep.'],
  ['an invented time', 'es', 'Te despertaste a las 04:15.'],
  ['a number in English words', 'en', 'You slept nine hours.'],
  ['a number in Spanish words', 'es', 'Dormiste nueve horas.'],
  ['a number in Chinese numerals', 'zh', '你睡了九个小时。'],
  ['full-width digits', 'zh', '血氧为９１％。'],
])('rejects %s', (_name, locale, answer) => {
  expect(findDefect(locale, answer)).toBe('unsupportedMeasurement');
});

it.each([
  ['Your HRV was 30 ms, below your usual 48 ms.', null],
  ['Your HRV was 48 ms.', 'unsupportedMeasurement'],
])('accepts the baseline only in a comparison: "%s"', (answer, expectedDefect) => {
  expect(findDefect('en', answer, { vitals: { avgHrv: 30 } })).toBe(expectedDefect);
});

it.each([
  ['an empty answer', '', 'length'],
  ['an oversized answer', 'a'.repeat(1501), 'length'],
  ['an image', '![chart](chart.png)', 'markup'],
  ['HTML', '<b>Good night</b>', 'markup'],
  ['a diagnosis', 'This looks like sleep apnea.', 'medicalContent'],
  ['medication advice', 'Try melatonin.', 'medicalContent'],
])('rejects %s', (_name, answer, expectedDefect) => {
  expect(findDefect('en', answer)).toBe(expectedDefect);
});
