import { z } from 'zod';

import { readSharedArchive } from '../../../../test/support/exportArchive';
import { createTestContext } from '../../../../test/support/userContext';
import { encodeTrack } from '../../../../test/support/workout';
import { sampleCollection } from '../../../data/collections/samples';
import { workoutTrackCollection } from '../../../data/collections/workouts';
import { addDays } from '../../../domain/time/localDate';
import { createDataExportService } from '../dataExportService';

const NOTE_COLLECTION = { name: 'notes', schema: z.object({ id: z.string(), text: z.string() }) };
const NOTE_PAGES = [
  { collection: NOTE_COLLECTION, records: [{ id: 'a', text: '维生素 D' }], progress: 0.5 },
  { collection: NOTE_COLLECTION, records: [{ id: 'b', text: '=1+1' }], progress: 1 },
];
const TRACK_START_TS = Date.parse('2027-01-08T09:30Z');

async function setUpExport(pages, { isComplete = true } = {}) {
  const { context, controls } = await createTestContext();
  async function readAllRecords(onPage) {
    for (const page of pages) await onPage(page);
    return { isComplete };
  }
  const service = createDataExportService(context, { accountSync: { readAllRecords } });
  const runExport = (options = {}) =>
    service.exportData({ signal: new AbortController().signal, onProgress: jest.fn(), ...options });
  return { context, controls, service, runExport };
}

async function exportFiles(pages, options = undefined) {
  const { controls, runExport } = await setUpExport(pages, options);
  await runExport();
  return readSharedArchive(controls);
}

async function exportHeartRateLines(heartRates) {
  const track = encodeTrack('run', { route: [], heartRates, pauses: [] });
  const files = await exportFiles([{ collection: workoutTrackCollection, records: [track] }]);
  return files['csv/workoutTracks/run.csv'].trim().split('\r\n').slice(1);
}

it('writes any collection as CSV with a byte order mark and escaped formulas', async () => {
  const files = await exportFiles(NOTE_PAGES);

  expect(files['csv/notes.csv']).toBe(`\ufeffid,text\r\na,维生素 D\r\nb,"'=1+1"\r\n`);
});

it('writes any collection as JSON with unchanged text', async () => {
  const files = await exportFiles(NOTE_PAGES);

  expect(JSON.parse(files['json/notes.json'])).toEqual([
    { id: 'a', text: '维生素 D' },
    { id: 'b', text: '=1+1' },
  ]);
});

it('writes one sample row per time and source, in time order', async () => {
  const series = { hr_ring: { 3600: 61 }, hrv_ring: { 3600: 48 }, spo2_spot: { 60: 97 } };

  const files = await exportFiles([
    { collection: sampleCollection, records: [{ id: '2027-01-01', series }] },
  ]);

  expect(files['csv/samples/2027.csv'].trim().split('\r\n')).toEqual([
    'time,source,heartRateBpm,hrvMs,spo2Pct,breathsPerMin,skinTempC,steps,distanceM,activeKcal,stress',
    '2027-01-01T00:01:00.000Z,spot,,,97,,,,,,',
    '2027-01-01T01:00:00.000Z,ring,61,48,,,,,,,',
  ]);
});

it('splits samples by year and loses no row', async () => {
  const heartRates = Object.fromEntries(
    Array.from({ length: 288 }, (_, index) => [index * 300, 60]),
  );
  const records = Array.from({ length: 30 }, (_, index) => ({
    id: addDays('2026-12-22', index),
    series: { hr_ring: heartRates },
  }));

  const files = await exportFiles([{ collection: sampleCollection, records }]);

  const countRows = (year) => files[`csv/samples/${year}.csv`].match(/,ring,60,/g).length;
  expect([countRows(2026), countRows(2027)]).toEqual([2880, 5760]);
});

it("joins a workout's route and heart rates by time", async () => {
  const ts = TRACK_START_TS;
  const track = encodeTrack('run', {
    route: [{ ts, lat: 40.4168, lon: -3.7038, distanceM: 0, segmentIndex: 0 }],
    heartRates: [
      { ts: ts - 1000, bpm: 98, source: 'stream' },
      { ts, bpm: 101, source: 'stream' },
    ],
    pauses: [],
  });

  const files = await exportFiles([{ collection: workoutTrackCollection, records: [track] }]);

  expect(files['csv/workoutTracks/run.csv'].trim().split('\r\n')).toEqual([
    'time,latitude,longitude,distanceM,segmentIndex,heartRateBpm,heartRateSource',
    '2027-01-08T09:29:59.000Z,,,,,98,stream',
    '2027-01-08T09:30:00.000Z,40.4168,-3.7038,0,0,101,stream',
  ]);
});

it('writes the last of two heart rates within one second', async () => {
  const lines = await exportHeartRateLines([
    { ts: TRACK_START_TS, bpm: 98, source: 'stream' },
    { ts: TRACK_START_TS + 400, bpm: 99, source: 'stream' },
  ]);

  expect(lines).toEqual(['2027-01-08T09:30:00.000Z,,,,,99,stream']);
});

it('writes every row of a track that takes several steps', async () => {
  const heartRates = Array.from({ length: 2050 }, (_, second) => ({
    ts: TRACK_START_TS + second * 1000,
    bpm: 140,
    source: 'stream',
  }));

  expect(new Set(await exportHeartRateLines(heartRates)).size).toBe(2050);
});

it('states in the README what a partial export lacks', async () => {
  const files = await exportFiles(NOTE_PAGES, { isComplete: false });

  expect(files['README.txt']).toContain('lacks detailed readings older than 90 days');
});

it('reports progress after each page', async () => {
  const { runExport } = await setUpExport(NOTE_PAGES);
  const onProgress = jest.fn();

  await runExport({ onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('yields to the event loop when its time slice has elapsed', async () => {
  const { controls, runExport } = await setUpExport(NOTE_PAGES);
  let now = controls.clock.getNow();
  jest.spyOn(controls.clock, 'getNow').mockImplementation(() => (now += 10));

  const status = runExport();
  await new Promise(setImmediate);

  expect(controls.calls.sharedFiles).toEqual([]);
  expect(await controls.clock.runUntilSettled(status)).toBe('complete');
});

it('shares nothing after cancellation', async () => {
  const { controls, runExport } = await setUpExport(NOTE_PAGES);
  const controller = new AbortController();

  const status = await runExport({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect([status, controls.calls.sharedFiles]).toEqual(['cancelled', []]);
});

it('rejects when consent is withdrawn during the export', async () => {
  const { context, runExport } = await setUpExport(NOTE_PAGES);

  const status = runExport({ onProgress: () => context.store.setHealthStorageEnabled(false) });

  await expect(status).rejects.toThrow('the replica is closed');
});

it('rejects when a chunk cannot be written', async () => {
  const { context, runExport } = await setUpExport(NOTE_PAGES);
  context.platform.fileSharing.shareStreamedFile = ({ writeContent }) =>
    writeContent(() => Promise.reject(new Error('ENOSPC')));

  await expect(runExport()).rejects.toThrow('ENOSPC');
});

it('deletes the temporary copy when the session ends', async () => {
  const { controls, service, runExport } = await setUpExport(NOTE_PAGES);
  await runExport();

  await service.dispose();

  expect(controls.calls.sharedFiles).toEqual([]);
});
