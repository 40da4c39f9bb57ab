import { getNextWakeDate, isEvening } from '../evening';
import { applyTagChoice, tagFormSchema } from '../tag';

describe('tagFormSchema', () => {
  it.each([
    ['  Hot \n bath ', 'Hot bath'],
    ['Ｓａｕｎａ', 'Sauna'],
    ['泡脚', '泡脚'],
    ['🛁', '🛁'],
    ['a'.repeat(24), 'aaaaaaaaaaaaaaaaaaaaaaaa'],
  ])('normalizes %j to %j', (name, expected) => {
    expect(tagFormSchema.parse({ name })).toEqual({ name: expected });
  });

  it.each(['', '   ', '\u200b', 'a'.repeat(25)])('rejects %j', (name) => {
    expect(tagFormSchema.safeParse({ name }).success).toBe(false);
  });
});

describe('applyTagChoice', () => {
  it('does not repeat a selected tag', () => {
    expect(applyTagChoice(['travel'], 'travel', true)).toEqual(['travel']);
  });

  it('keeps the other tags when one is cleared', () => {
    expect(applyTagChoice(['travel', 'alcohol'], 'travel', false)).toEqual(['alcohol']);
  });
});

describe('evening', () => {
  it.each([
    ['18:59', false],
    ['19:00', true],
    ['02:59', true],
    ['03:00', false],
  ])('isEvening at %s is %s', (time, expected) => {
    expect(isEvening(Date.parse(`2027-01-08T${time}+01:00`), 'Europe/Madrid')).toBe(expected);
  });

  it.each(['2027-01-08T23:59', '2027-01-09T00:30'])(
    'assigns %s to the night of 9 January',
    (time) => {
      expect(getNextWakeDate(Date.parse(`${time}+01:00`), 'Europe/Madrid')).toBe('2027-01-09');
    },
  );
});
