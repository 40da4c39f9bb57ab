import { createVirtualClock } from '../../../../dev/clock/virtualClock';
import { createI18n } from '../../../config/i18n';
import { createFormatter } from '../formatter';

const NOW = Date.parse('2027-01-09T02:00:00Z');

function createTestFormatter(locale, uses24HourClock = true) {
  const clock = createVirtualClock(NOW, 'America/New_York');
  return createFormatter({
    locale,
    languageTag: locale,
    uses24HourClock,
    clock,
    t: createI18n(locale).t,
  });
}

it.each([
  ['en', '8h 50m'],
  ['es', '8 h 50 min'],
  ['zh', '8小时50分'],
])('formats a duration in %s', (locale, expected) => {
  expect(createTestFormatter(locale).formatDuration(530)).toBe(expected);
});

it('carries rounded minutes into the hour', () => {
  expect(createTestFormatter('en').formatDuration(119.7)).toBe('2h');
});

it('formats a missing number as a dash', () => {
  expect(createTestFormatter('en').formatNumber(null)).toBe('—');
});

it('omits the sign of a value that rounds to zero', () => {
  expect(createTestFormatter('en').formatSignedNumber(-0.04, 1)).toBe('0.0');
});

it('formats a positive number with a plus sign', () => {
  expect(createTestFormatter('en').formatSignedNumber(0.9, 1)).toBe('+0.9');
});

it("formats a time in the clock's time zone", () => {
  expect(createTestFormatter('en').formatTime(NOW)).toBe('21:00');
});

it('follows the 12-hour setting', () => {
  expect(createTestFormatter('en', false).formatTime(NOW)).toMatch(/^9:00\sPM$/);
});

it("names today by the clock's time zone", () => {
  expect(createTestFormatter('en').formatRelativeDate('2027-01-08')).toBe('Today');
});

it('capitalizes a Spanish date title', () => {
  expect(createTestFormatter('es').formatDateTitle('2027-01-08', 'monthYear')).toBe(
    'Enero de 2027',
  );
});

it('capitalizes a Spanish relative date', () => {
  expect(createTestFormatter('es').formatRelativeDate('2027-01-04')).toBe('Lun, 4 ene');
});
