import { getTimeTicks } from '../timeTicks';

const formatter = { formatTime: (ts) => new Date(ts).toISOString().slice(11, 16) };

function listTicks(startTime, endTime) {
  const start = Date.parse(`2027-01-08T${startTime}Z`);
  const end = Date.parse(`2027-01-08T${endTime}Z`);
  return getTimeTicks({ start, end, utcOffsetMin: 0 }, formatter);
}

it('labels the start, middle and end', () => {
  expect(listTicks('16:40:00', '17:10:00')).toEqual([
    { fraction: 0, label: '16:40' },
    { fraction: 0.5, label: '16:55' },
    { fraction: 1, label: '17:10' },
  ]);
});

it.each(['16:40:05', '16:40:55'])(
  'labels both ends of a workout from %s to 16:41:20',
  (startTime) => {
    expect(listTicks(startTime, '16:41:20')).toEqual([
      { fraction: 0, label: '16:40' },
      { fraction: 1, label: '16:41' },
    ]);
  },
);

it('labels only the start of a workout within one minute', () => {
  expect(listTicks('16:40:05', '16:40:50')).toEqual([{ fraction: 0, label: '16:40' }]);
});
