import type { LineString } from 'geojson';

import { buildPlayback } from '../../../../test/factories/playback';
import { buildRouteChunks } from '../routeSources';
import { buildTimeline } from '../timeline';

describe('buildRouteChunks', () => {
  it('makes a gap a line of its own', () => {
    const { features } = buildRouteChunks(buildTimeline(buildPlayback())!);

    expect(features.map(({ properties }) => properties)).toEqual([
      { endIndex: 3, isGap: false },
      { endIndex: 4, isGap: true },
    ]);
  });

  it('covers every segment of a long route once, in order', () => {
    const positions = Array.from({ length: 60 }, (_, index) => ({
      ts: new Date(index * 10_000).toISOString(),
      lat: index,
      lng: 0,
      speedKmh: 20,
    }));

    const { features } = buildRouteChunks(buildTimeline(buildPlayback({ positions }))!);

    const segmentEnds = features.flatMap(({ geometry }) =>
      (geometry as LineString).coordinates.slice(1),
    );
    expect(segmentEnds).toEqual(positions.slice(1).map(({ lat, lng }) => [lng, lat]));
  });
});
