import { useEffect, useState } from 'react';
import type { Watch } from '../../../storage/rows/watch';
import { useRuntime } from '../../shell/RuntimeContext';

interface WatchInfoRequest {
  status: 'idle' | 'waiting' | 'failed';
  requestWatchInfo: () => void;
}

/** Asks a Garmin watch for its fonts, which it reports only while its reader runs. */
export function useWatchInfoRequest({ deviceId }: Watch): WatchInfoRequest {
  const { fitness: transport } = useRuntime().transports;
  const [status, setStatus] = useState<WatchInfoRequest['status']>('idle');

  useEffect(() => {
    if (status !== 'waiting') return;
    const controller = new AbortController();
    transport.requestWatchInfo(deviceId, controller.signal).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
    return () => controller.abort();
  }, [transport, deviceId, status]);

  return { status, requestWatchInfo: () => setStatus('waiting') };
}
