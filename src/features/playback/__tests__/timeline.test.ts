import {
  buildEmptyPlayback,
  buildPlayback,
  buildTimestamp,
} from '../../../../test/factories/playback';
import { buildTimeline, findPlayhead } from '../timeline';

const timeline = buildTimeline(buildPlayback())!;

function findPlayheadAt(time: string) {
  return findPlayhead(timeline, 'timeMs', Date.parse(buildTimestamp(time)));
}

describe('buildTimeline', () => {
  it('returns undefined when the vehicle did not move', () => {
    expect(buildTimeline(buildEmptyPlayback())).toBeUndefined();
  });

  it('plays 10 recorded minutes of driving in 10 seconds', () => {
    expect(findPlayheadAt('07:10').offsetMs).toBe(10_000);
  });

  it('plays a 30-minute stop in one second', () => {
    expect(findPlayheadAt('07:40').offsetMs - findPlayheadAt('07:10').offsetMs).toBe(1000);
  });

  it('plays a 30-minute gap in one second', () => {
    expect(findPlayheadAt('08:20').offsetMs - findPlayheadAt('07:50').offsetMs).toBe(1000);
  });
});

describe('findPlayhead', () => {
  it('interpolates the coordinate and the speed between positions', () => {
    expect(findPlayheadAt('07:05')).toMatchObject({
      coordinate: [-87.64, expect.closeTo(41.89, 6)],
      speedKmh: 6,
    });
  });

  it('heads towards the next position', () => {
    expect(findPlayheadAt('07:45').heading).toBeCloseTo(90, 1);
  });

  it.each([
    ['06:00', '07:00'],
    ['09:00', '08:20'],
  ])('clamps %s to %s', (time, expectedTime) => {
    expect(findPlayheadAt(time).timeMs).toBe(Date.parse(buildTimestamp(expectedTime)));
  });
});
