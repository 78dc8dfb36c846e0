import { PhoneApp } from '@reader/phone/src/PhoneApp';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { pageOptions } from '../pageOptions';
import type { BrowserDevices } from '../services/createBrowserDevices';
import { AlertDialog } from './AlertDialog';
import './phone.css';

// The root component of a real app renders once.
const StablePhoneApp = memo(PhoneApp);

export function PhoneFrame({ devices }: { devices: BrowserDevices }): ReactNode {
  const { dialog } = useStore(devices.phone.services.dialogs.state);
  const width = pageOptions.phoneWidth;
  const height = width > 360 ? 844 : 640;
  return (
    <main className="phone" data-testid="Phone screen" style={{ width, height }}>
      <div className="status-bar" aria-hidden>
        9:41
      </div>
      <div className="phone-app" inert={dialog !== null}>
        <StablePhoneApp services={devices.phoneServices} />
      </div>
      {dialog && <AlertDialog dialog={dialog} />}
    </main>
  );
}
