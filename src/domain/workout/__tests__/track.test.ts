import { XMLParser } from 'fast-xml-parser';

import {
  createHeartRateEvents,
  createRunFixes,
  encodeTrack,
  recordWorkout,
} from '../../../../test/support/workout';
import { runSteps } from '../../computation/computationSteps';
import { createGpxInSteps } from '../gpx';
import { projectRoute } from '../projectedRoute';
import { getRoundIntervalM, getSplits } from '../splits';
import { decodeTrackInSteps, encodeTrackInSteps } from '../trackCodec';

const PAUSED_RUN = recordWorkout(
  [
    { kind: 'pause', ts: 100_000 },
    { kind: 'resume', ts: 200_000 },
    ...createRunFixes(0, 900),
    ...createHeartRateEvents(0, 50, 140),
  ],
  900,
);
const TWELVE_HOUR_TRACK = {
  route: [],
  heartRates: Array.from({ length: 43_200 }, (_, second) => ({
    ts: second * 1000,
    bpm: 140 + Math.round(3 * Math.sin(second ** 2)),
    source: 'stream',
  })),
  pauses: [],
};

const decodeTrack = (encodedTrack) => runSteps(decodeTrackInSteps(encodedTrack));

describe('track codec', () => {
  it('restores every series', () => {
    const track = {
      route: [
        { ts: 1_799_400_000_000, lat: -33.86882, lon: 151.20929, distanceM: 0, segmentIndex: 0 },
        { ts: 1_799_400_009_000, lat: -33.86901, lon: 151.20955, distanceM: 32, segmentIndex: 1 },
      ],
      heartRates: [
        { ts: 1_799_400_000_000, bpm: 140, source: 'stream' },
        { ts: 1_799_400_300_000, bpm: 131, source: 'log' },
      ],
      pauses: [{ start: 1_799_400_002_123, end: 1_799_400_004_456 }],
    };

    expect(decodeTrack(encodeTrack('id', track))).toEqual(track);
  });

  it('restores an empty track', () => {
    const track = { route: [], heartRates: [], pauses: [] };

    expect(decodeTrack(encodeTrack('id', track))).toEqual(track);
  });

  it('restores a 12-hour track', () => {
    expect(decodeTrack(encodeTrack('id', TWELVE_HOUR_TRACK))).toEqual(TWELVE_HOUR_TRACK);
  });

  it('encodes a 12-hour track in many steps', () => {
    expect([...encodeTrackInSteps('id', TWELVE_HOUR_TRACK)].length).toBeGreaterThan(25);
  });

  it('decodes a 12-hour track in many steps', () => {
    const steps = [...decodeTrackInSteps(encodeTrack('id', TWELVE_HOUR_TRACK))];

    expect(steps.length).toBeGreaterThan(25);
  });
});

describe('splits', () => {
  it('excludes paused time and ends with the remainder', () => {
    const splits = getSplits(PAUSED_RUN.track, 1000);

    expect(
      splits.map(({ distanceM, activeSec }) => [distanceM, activeSec].map(Math.round)),
    ).toEqual([
      [1000, 333],
      [1000, 333],
      [400, 133],
    ]);
  });

  it('widens the interval of a long route', () => {
    expect(getRoundIntervalM(83_000, 1000, 10)).toBe(10_000);
  });
});

describe('GPX', () => {
  const gpxText = runSteps(createGpxInSteps(PAUSED_RUN.workout, PAUSED_RUN.track));
  const segments = new XMLParser({ ignoreAttributes: false }).parse(gpxText).gpx.trk.trkseg;

  it('starts a segment after a pause', () => {
    expect(segments.map(({ trkpt }) => trkpt[0].time)).toEqual([
      '1970-01-01T00:00:00.000Z',
      '1970-01-01T00:03:20.000Z',
    ]);
  });

  it('writes the position, time and heart rate of a point', () => {
    expect(segments[0].trkpt[10]).toEqual({
      '@_lat': '0.00027',
      '@_lon': '0.00000',
      time: '1970-01-01T00:00:10.000Z',
      extensions: { 'gpxtpx:TrackPointExtension': { 'gpxtpx:hr': 140 } },
    });
  });

  it('writes no heart rate in a gap', () => {
    expect(segments[1].trkpt[0]).not.toHaveProperty('extensions');
  });
});

describe('projected route', () => {
  it('has a marker for each completed unit', () => {
    expect(
      projectRoute(PAUSED_RUN.track.route, 1000).markers.map(({ unitCount }) => unitCount),
    ).toEqual([1, 2]);
  });

  it('stays continuous across the antimeridian', () => {
    const route = [179.82, -179.82].map((lon) => ({
      ts: 0,
      lat: 0,
      lon,
      distanceM: 0,
      segmentIndex: 0,
    }));

    const { start, end } = projectRoute(route, 1000);

    expect(end.x - start.x).toBeCloseTo(0.001, 6);
  });
});
