/** @file Writes a workout's route as GPX 1.1, with heart rate in Garmin's track point extension. */

import { groups } from 'd3-array';
import { XMLBuilder } from 'fast-xml-parser';

import { forEachInSteps, type Steps } from '../computation/computationSteps';
import { findCoveringReading } from './heartRates';
import type { RoutePoint } from './route';
import type { Track } from './trackCodec';
import type { Workout, WorkoutType } from './workout';

/** The activity names that fitness services recognize. */
const GPX_TYPES: Partial<Record<WorkoutType, string>> = {
  run: 'running',
  walk: 'walking',
  cycle: 'cycling',
};

const POINTS_PER_STEP = 50;

export function* createGpxInSteps(workout: Workout, { route, heartRates }: Track): Steps<string> {
  function createTrackPoint({ ts, lat, lon }: RoutePoint): object {
    const reading = findCoveringReading(heartRates, ts);
    return {
      '@_lat': lat.toFixed(5),
      '@_lon': lon.toFixed(5),
      time: new Date(ts).toISOString(),
      ...(reading && {
        extensions: { 'gpxtpx:TrackPointExtension': { 'gpxtpx:hr': reading.bpm } },
      }),
    };
  }

  // The content of a stop node is inserted as it is, which lets the points be built separately.
  const builder = new XMLBuilder({ ignoreAttributes: false, stopNodes: ['gpx.trk.trkseg'] });
  const segments: string[] = [];
  for (const [, points] of groups(route, ({ segmentIndex }) => segmentIndex)) {
    const elements: string[] = [];
    yield* forEachInSteps(points, POINTS_PER_STEP, (point) =>
      elements.push(builder.build({ trkpt: createTrackPoint(point) })),
    );
    segments.push(elements.join(''));
  }

  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Dawnring',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1',
      metadata: { time: new Date(workout.start).toISOString() },
      trk: {
        type: GPX_TYPES[workout.type],
        trkseg: segments,
      },
    },
  });
}
