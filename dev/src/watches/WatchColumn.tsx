import type { WatchFamily } from '@reader/protocol';
import type { ReactNode } from 'react';
import { WatchConditionsPanel } from '../panel/WatchConditionsPanel';
import type { BrowserDevices } from '../services/createBrowserDevices';
import { WatchFrame } from './WatchFrame';

interface WatchColumnProps {
  devices: BrowserDevices;
  family: WatchFamily;
  name: string;
  caption: string;
  children: ReactNode;
}

export function WatchColumn({
  devices,
  family,
  name,
  caption,
  children,
}: WatchColumnProps): ReactNode {
  const watch = devices.watches[family];
  return (
    <section className="watch-column">
      <div className="watch-stage">
        <WatchFrame name={name} watch={watch}>
          {children}
        </WatchFrame>
      </div>
      <h2>{name}</h2>
      <p>{caption}</p>
      <WatchConditionsPanel name={name} family={family} conditions={watch.conditions} />
    </section>
  );
}
