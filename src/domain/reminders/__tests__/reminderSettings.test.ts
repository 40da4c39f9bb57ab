import {
  DEFAULT_REMINDER_SETTINGS,
  formatReminderForm,
  reminderFormSchema,
} from '../reminderSettings';

const parseForm = (changes) =>
  reminderFormSchema.safeParse({ ...formatReminderForm(DEFAULT_REMINDER_SETTINGS), ...changes });

it.each([' 130 ', '１３０', '130,0'])('reads the typed limit %j as 130', (hrHigh) => {
  expect(parseForm({ hrHigh }).data.hrHigh).toBe(130);
});

it('accepts work hours that cross midnight', () => {
  expect(parseForm({ workStart: '22:00', workEnd: '06:00' }).success).toBe(true);
});

it.each([
  { hrHigh: '' },
  { hrHigh: '201' },
  { hrLow: '29' },
  { hrLow: 'low' },
  { inactivityMin: '45.5' },
  { workEnd: '09:00' },
  { workDays: [] },
])('reports %j at its field', (changes) => {
  expect(parseForm(changes).error.issues.map(({ path }) => path)).toEqual([Object.keys(changes)]);
});
