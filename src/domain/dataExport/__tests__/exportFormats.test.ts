import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsvRows, formatJson } from '../exportFormats';

function parseSecondCell(csv) {
  return Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[0][1];
}

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t1', ' =1', '＝1', '=1\nsecond line'])(
  'prefixes the formula %j with an apostrophe',
  (text) => {
    expect(parseSecondCell(formatCsvRows([['id', text]]))).toBe(`'${text}`);
  },
);

it('prefixes a list that starts with a formula', () => {
  expect(parseSecondCell(formatCsvRows([['id', ['=1', 'b']]]))).toBe("'=1, b");
});

it('keeps a negative number numeric', () => {
  expect(formatCsvRows([[-0.3, 1]])).toBe('-0.3,1\r\n');
});

it('writes a missing value as an empty cell', () => {
  expect(formatCsvRows([[0, null, undefined]])).toBe('0,,\r\n');
});

it('preserves any text that starts with a letter', () => {
  const characterArbitrary = fc.constantFrom('"', ',', '\r', '\n', ' ', '维', '💊', '=');

  fc.assert(
    fc.property(fc.string({ unit: characterArbitrary }), (text) => {
      expect(parseSecondCell(formatCsvRows([['id', `a${text}`]]))).toBe(`a${text}`);
    }),
  );
});

it('writes an instant in a cell as ISO 8601', () => {
  expect(formatCsvRows([[1_799_400_600_000, 8000]])).toBe('2027-01-08T09:30:00.000Z,8000\r\n');
});

it('writes a nested instant in JSON as ISO 8601', () => {
  expect(formatJson({ events: [{ ts: 1_799_400_600_000 }] })).toBe(
    '{"events":[{"ts":"2027-01-08T09:30:00.000Z"}]}',
  );
});
