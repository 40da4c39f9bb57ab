/** @file Extracts the quantities of a text in a form that does not depend on their wording. */

import { MINUTES_PER_HOUR } from '../../../../src/domain/time/units';

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const HOURS = '(?:(?:hours?|hrs?|horas?|h)(?![a-z])|个?小时)';
const MINUTES = '(?:(?:minutes?|minutos?|mins?|m)(?![a-z])|分钟)';
const DAYS = '(?:(?:previous |earlier )?(?:nights|days)|noches|días|个?[晚夜天])';

const UNIT_PATTERNS = {
  minutes: MINUTES,
  perMinute: '(?:bpm|lpm|br/min|resp/min|beats|breaths|latidos|pulsaciones|respiraciones|次/分)',
  ms: '(?:ms|milliseconds|milisegundos|毫秒)',
  percent: '(?:%|percent|por ciento)',
  celsius: '° ?c',
  fahrenheit: '° ?f',
};

const NUMBER_WORD =
  String.raw`\b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|` +
  String.raw`dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|doce|trece|catorce|quince|dieci\w+|veint\w+|treinta|\w+enta|cien) |[一二两三四五六七八九十百]`;

const SPELLED_MEASUREMENT = new RegExp(
  `(?:${NUMBER_WORD})(?:${[HOURS, ...Object.values(UNIT_PATTERNS)].join('|')}|times|veces|次)|百分之|twice|an hour|(?:una|media) hora|半个?小时`,
);

function normalizeNumbers(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[*_]|spo2|(?:out of |de |sobre |\/ ?|满分)100\b(?! ?%)/g, '')
    .replace(/(\d),(\d)/g, '$1.$2');
}

/** A quantity in words cannot be checked against the facts. */
export function hasSpelledMeasurement(text: string): boolean {
  return SPELLED_MEASUREMENT.test(normalizeNumbers(text));
}

/** Returns keys such as `minutes 456`, `time 2:16`, `ms 48` and, without a unit, `number 78`. */
export function listMeasurements(text: string): string[] {
  const measurements: string[] = [];
  let remainingText = normalizeNumbers(text);

  function extractMatches(
    pattern: string,
    getKey: (first: number, second: number) => string,
  ): void {
    const expression = new RegExp(pattern, 'g');
    for (const [, first, second = 0] of remainingText.matchAll(expression)) {
      measurements.push(getKey(Number(first), Number(second)));
    }
    remainingText = remainingText.replace(expression, ' ');
  }

  extractMatches(String.raw`(\d+):(\d\d)`, (hour, minute) => `time ${hour}:${minute}`);
  extractMatches(
    `${NUMBER}[ -]?${HOURS}(?: ?(?:and |y )?${NUMBER} ?(?:${MINUTES}|分))?`,
    (hours, minutes) => `minutes ${hours * MINUTES_PER_HOUR + minutes}`,
  );
  for (const [unit, pattern] of Object.entries({ ...UNIT_PATTERNS, days: DAYS })) {
    extractMatches(`${NUMBER}[ -]?${pattern}`, (value) => `${unit} ${value}`);
  }
  extractMatches(NUMBER, (value) => `number ${value}`);
  return measurements;
}
