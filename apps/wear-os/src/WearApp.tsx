import { openWatchReceiver } from '@reader/protocol';
import { type ReactElement, useCallback } from 'react';
import { startPhoneConnection } from './connection/startPhoneConnection';
import { type ReaderRuntime, startReaderRuntime } from './runtime/startReaderRuntime';
import type { WearServices } from './services/WearServices';
import { AppShell } from './shell/AppShell';
import { openReaderStore } from './storage/ReaderStore';

async function startWearRuntime(services: WearServices): Promise<ReaderRuntime> {
  const store = await openReaderStore(services.fileStore);
  const receiver = await openWatchReceiver(services);
  const connection = await startPhoneConnection(services, receiver);
  const runtime = startReaderRuntime({ services, store, receiver, connection });
  return {
    ...runtime,
    stopRuntime() {
      runtime.stopRuntime();
      connection.stopConnection();
      receiver.stopReceiver();
    },
  };
}

/** The reader with its own receiver and its connection to the phone. */
export function WearApp({ services }: { services: WearServices }): ReactElement {
  const startRuntime = useCallback(() => startWearRuntime(services), [services]);
  return <AppShell services={services} startRuntime={startRuntime} />;
}
