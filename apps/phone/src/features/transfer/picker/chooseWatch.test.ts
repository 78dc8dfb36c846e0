import type { WatchAvailability } from '../../watches/watchAvailability';
import { chooseWatch } from './chooseWatch';

/** Each watch's id is its availability. */
function chooseWatchId(
  availabilities: WatchAvailability[],
  preferredWatchId: string | null = null,
) {
  const watches = availabilities.map((availability) => ({ id: availability, availability }));
  return chooseWatch(watches, preferredWatchId)?.id;
}

describe('chooseWatch', () => {
  it('keeps the preferred watch while it is unreachable', () => {
    expect(chooseWatchId(['connected', 'unreachable'], 'unreachable')).toBe('unreachable');
  });

  it('skips a preferred watch that needs setup', () => {
    expect(chooseWatchId(['readerMissing', 'connected'], 'readerMissing')).toBe('connected');
  });

  it('ranks background delivery above an unreachable watch', () => {
    expect(chooseWatchId(['unreachable', 'background'])).toBe('background');
  });

  it('returns no watch when all need setup', () => {
    expect(chooseWatchId(['readerMissing', 'unpaired'])).toBeUndefined();
  });
});
