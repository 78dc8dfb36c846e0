import type { WatchFamily } from '@reader/protocol';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import type { WatchConditions } from '../../../test/fakes/conditions';
import { LINK_SPEEDS, SLOW_BYTES_PER_SECOND } from '../services/linkSpeeds';
import { type ConditionSwitch, ConditionSwitches, createSwitch } from './ConditionSwitches';

interface WatchConditionsPanelProps {
  name: string;
  family: WatchFamily;
  conditions: StoreApi<WatchConditions>;
}

export function WatchConditionsPanel({
  name,
  family,
  conditions,
}: WatchConditionsPanelProps): ReactNode {
  const switches: ConditionSwitch<WatchConditions>[] = [
    createSwitch('Paired', 'isPaired'),
    { label: 'Packet loss', on: { lossRate: 0.1 }, off: { lossRate: 0 } },
    createSwitch('In range', 'isInRange'),
    { label: 'Never confirms', on: { sendsSaved: false }, off: { sendsSaved: true } },
    createSwitch('Reader installed', 'isReaderInstalled'),
    createSwitch('Storage full', 'isStorageFull'),
    { label: 'Slow link', on: { bytesPerSecond: SLOW_BYTES_PER_SECOND }, off: LINK_SPEEDS[family] },
  ];
  if (family === 'fitness') switches.push(createSwitch('Reader open', 'isReaderOpen'));
  if (family === 'openPlatform') switches.push(createSwitch('Same Wi-Fi', 'isOnSameWifi'));
  return (
    <div className="panel watch-panel" role="group" aria-label={`${name} conditions`}>
      <ConditionSwitches conditions={conditions} switches={switches} />
    </div>
  );
}
