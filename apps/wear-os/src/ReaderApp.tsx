import { type ReactElement, useCallback } from 'react';
import { type RuntimeOptions, startReaderRuntime } from './runtime/startReaderRuntime';
import { AppShell } from './shell/AppShell';
import { openReaderStore } from './storage/ReaderStore';

/** The reader for a receiver and a connection that the caller owns. */
export function ReaderApp({
  services,
  receiver,
  connection,
}: Omit<RuntimeOptions, 'store'>): ReactElement {
  const startRuntime = useCallback(async () => {
    const store = await openReaderStore(services.fileStore);
    return startReaderRuntime({ services, store, receiver, connection });
  }, [services, receiver, connection]);
  return <AppShell services={services} startRuntime={startRuntime} />;
}
