import { createSummaries } from '../../../../test/support/summaries';
import { createI18n } from '../../../config/i18n';
import { calculateRecovery } from '../../../domain/recovery/recoveryScore';
import { formatRecoverySentence } from '../recoverySentence';

function formatSentence(lastNight, locale = 'en') {
  const summaries = createSummaries('2027-01-08', [{}, {}, {}, lastNight]);
  const { contributions } = calculateRecovery(summaries, '2027-01-08').recovery;
  return formatRecoverySentence(contributions, createI18n(locale).t);
}

it.each([
  [{}, 'Your sleep was fine and nothing unusual stood out overnight.'],
  [{ sleepScore: 91 }, 'You slept well, and nothing unusual stood out overnight.'],
  [{ sleepScore: 55 }, 'Your sleep fell short. Nothing else stood out overnight.'],
  [
    { restingHr: 53, hrvAvg: 44 },
    'Your resting heart rate is low and your HRV is above your usual.',
  ],
  [{ sleepScore: 91, tempDevC: 0.7 }, 'You slept well, but your skin temperature has shifted.'],
])('explains %j', (lastNight, expectedSentence) => {
  expect(formatSentence(lastNight)).toBe(expectedSentence);
});

it('says that a night without vitals is scored from sleep alone', () => {
  expect(formatSentence({ sleepScore: 91, restingHr: null, hrvAvg: null, tempDevC: null })).toBe(
    'Based on your sleep alone. There weren’t enough readings to compare your overnight vitals.',
  );
});

it('names the two inputs that lost the most points', () => {
  expect(formatSentence({ sleepScore: 60, restingHr: 65, hrvAvg: 33 })).toBe(
    'Your resting heart rate is up and your sleep fell short.',
  );
});

it.each([
  ['es', 'Dormiste bien, pero tu pulso en reposo ha subido.'],
  ['zh', '你睡得很好，但静息心率有所升高。'],
])('composes the sentence in %s', (locale, expectedSentence) => {
  expect(formatSentence({ sleepScore: 91, restingHr: 60 }, locale)).toBe(expectedSentence);
});
