import type { WatchFamily } from '@reader/protocol';
import type { WatchRegistryState } from './registry/WatchRegistry';
import { getWatchAvailability } from './watchAvailability';

function getAvailability(family: WatchFamily, state: Partial<WatchRegistryState>) {
  return getWatchAvailability(
    { id: 'w1', family },
    { statuses: {}, issues: {}, isSearching: false, ...state },
  );
}

describe('getWatchAvailability', () => {
  it.each([
    ['fitness', 'unreachable'],
    ['phoneMaker', 'background'],
    ['openPlatform', 'readerClosed'],
  ] as const)('maps an unreachable %s watch to %s', (family, expected) => {
    expect(getAvailability(family, { statuses: { w1: 'unreachable' } })).toBe(expected);
  });

  it('reports a search instead of an unreachable watch', () => {
    expect(
      getAvailability('openPlatform', { statuses: { w1: 'unreachable' }, isSearching: true }),
    ).toBe('searching');
  });

  it('reports a watch that no transport lists as unpaired', () => {
    expect(getAvailability('fitness', {})).toBe('unpaired');
  });

  it('does not report a watch as unpaired while Bluetooth is off', () => {
    expect(getAvailability('fitness', { issues: { fitness: 'bluetoothOff' } })).toBe('unreachable');
  });
});
