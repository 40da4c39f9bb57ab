import { sum } from 'd3-array';
import fc from 'fast-check';

import { RingError } from '../../RingError';
import { encodeBulkMessage } from '../bulkMessage';
import { encodeUintLE } from '../bytes';
import { encodeFrame } from '../frame';
import { createHeartRateLogRequest } from '../heartRateLog';
import { decodePulseFrame } from '../pulseStream';
import { createSleepLogRequest } from '../sleepLog';
import { createSpo2LogRequest } from '../spo2Log';
import { createStepsLogRequest } from '../stepsLog';
import { createWorkoutListRequest, createWorkoutSeriesRequest } from '../storedWorkouts';
import { createTemperatureLogRequest } from '../temperatureLog';
import { createVariabilityLogRequest } from '../variabilityLog';

const RING_DATE = '2026-08-27';
const RING_TIMESTAMP = encodeUintLE(1787788800, 4);

function encodeSleep(type, startMinute, endMinute, segments) {
  const record = [...encodeUintLE(startMinute, 2), ...encodeUintLE(endMinute, 2), ...segments];
  return encodeBulkMessage(type, [1, 0, record.length, ...record]);
}

describe('sleep log', () => {
  const { decodeReply } = createSleepLogRequest(6, RING_DATE);

  it('starts a night that crosses midnight on the day before the wake-up day', () => {
    expect(decodeReply([encodeSleep(0x27, 1343, 542, [2, 255, 3, 255, 4, 129])])).toMatchObject([
      { start: Date.parse('2026-08-26T22:23:00Z'), end: Date.parse('2026-08-27T09:02:00Z') },
    ]);
  });

  it('stops at the first segment that passes the end', () => {
    const [{ stages }] = decodeReply([
      encodeSleep(0x27, 1292, 399, [2, 250, 3, 250, 4, 33, 0, 255, 3, 1, 2, 6]),
    ]);

    expect(sum(stages, ({ start, end }) => (end - start) / 60_000)).toBe(533);
  });

  it('leaves a gap for a no-data segment within the bounds', () => {
    const [{ stages }] = decodeReply([encodeSleep(0x27, 0, 60, [2, 20, 0, 10, 3, 30])]);

    expect(stages[1]).toMatchObject({ stage: 'deep', start: Date.parse('2026-08-27T00:30:00Z') });
  });

  it('is not completed by the nap message', () => {
    expect(decodeReply([encodeSleep(0x3e, 840, 870, [2, 30])])).toBeUndefined();
  });
});

describe('heart rate log', () => {
  const header = encodeFrame([0x15, 0, 3, 30]);
  const firstFrame = encodeFrame([0x15, 1, ...RING_TIMESTAMP]);
  const lastFrame = encodeFrame([0x15, 2, 98]);
  const { decodeReply } = createHeartRateLogRequest(RING_DATE);

  it('takes the slot length from the header', () => {
    expect(decodeReply([header, firstFrame, lastFrame]).slots).toMatchObject([
      { wallTs: Date.parse('2026-08-27T04:30:00Z'), value: 98 },
    ]);
  });

  it('rejects a reply with a missing frame', () => {
    expect(() => decodeReply([header, lastFrame])).toThrow('index=1');
  });

  it('rejects the reply for another date', () => {
    expect(() =>
      createHeartRateLogRequest('2026-08-26').decodeReply([header, firstFrame, lastFrame]),
    ).toThrow('echoed date');
  });

  it('ignores frames that precede the header', () => {
    expect(decodeReply([lastFrame, header, firstFrame])).toBeUndefined();
  });
});

it('decodes several temperature blocks of one message', () => {
  const message = encodeBulkMessage(0x25, [1, 240, 159, 0, 0, 0, 0, 0, 0, 30, 0, 167]);

  expect(
    createTemperatureLogRequest(1, RING_DATE)
      .decodeReply([message])
      .flatMap(({ slots }) => slots),
  ).toMatchObject([
    { wallTs: Date.parse('2026-08-26T00:00:00Z'), value: 35.9 },
    { wallTs: Date.parse('2026-08-27T00:30:00Z'), value: 36.7 },
  ]);
});

it('extracts the heart rate from workout samples with several fields', () => {
  const messages = [
    encodeBulkMessage(0x44, [0, 2, 0, 4, 2, 0x13, 1, 0x11]),
    encodeBulkMessage(0x45, [1, 0, 9, 9, 120]),
    encodeBulkMessage(0x45, [2, 0, 9, 9, 125]),
  ];

  expect(
    createWorkoutSeriesRequest({ sportType: 7, ringTimestamp: 0 }).decodeReply(messages),
  ).toEqual({
    sampleIntervalSec: 4,
    heartRates: [120, 125],
  });
});

it('does not decode the start acknowledgement as a pulse sample', () => {
  expect(decodePulseFrame(encodeFrame([0x69, 0x0d]))).toBeNull();
});

it.each([
  ['heart rate', createHeartRateLogRequest(RING_DATE), [0x15]],
  ['HRV', createVariabilityLogRequest('hrv', 0, RING_DATE), [0x39]],
  ['steps', createStepsLogRequest(0), [0x43]],
  ['sleep', createSleepLogRequest(6, RING_DATE), [0x27, 0x3e]],
  ['SpO2', createSpo2LogRequest(RING_DATE), [0x2a]],
  ['temperature', createTemperatureLogRequest(6, RING_DATE), [0x25]],
  ['workout list', createWorkoutListRequest(0), [0x42]],
  ['workout series', createWorkoutSeriesRequest({ sportType: 7, ringTimestamp: 0 }), [0x44, 0x45]],
])('the %s decoder throws only RingError for arbitrary payloads', (_name, request, replyTypes) => {
  const isCommand = request.channel === 'command';
  const messageArbitrary = fc
    .tuple(
      fc.constantFrom(...replyTypes),
      fc.array(fc.oneof(fc.nat(6), fc.nat(255)), { maxLength: isCommand ? 14 : 98, size: 'max' }),
    )
    .map(([type, payload]) =>
      isCommand ? encodeFrame([type, ...payload]) : encodeBulkMessage(type, payload),
    );

  function decodeMessages(messages) {
    try {
      request.decodeReply(messages);
    } catch (error) {
      if (!(error instanceof RingError)) throw error;
    }
  }

  fc.assert(
    fc.property(fc.array(messageArbitrary), (messages) => {
      expect(() => decodeMessages(messages)).not.toThrow();
    }),
    { seed: 20270108, numRuns: 300 },
  );
});
