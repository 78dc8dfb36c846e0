import { connectTcp } from '@reader/common/src/native/nativeTcp';
import { MDNS_SERVICE_NAME } from '@reader/protocol';
import { debounce } from 'es-toolkit';
import Zeroconf from 'react-native-zeroconf';
import type { LanClient } from '../../services/LanClient';

/** An error can end the scan, for example until the user allows local network access on iOS. */
const RESTART_DELAY_MS = 5_000;

export function createNativeLanClient(): LanClient {
  return {
    startScan(discoveryId, listener) {
      // Each instance runs its own scan.
      const zeroconf = new Zeroconf();
      const startNativeScan = (): void =>
        zeroconf.scan({ type: MDNS_SERVICE_NAME, protocol: 'tcp' });
      const scheduleRestart = debounce(startNativeScan, RESTART_DELAY_MS);
      zeroconf.on('error', scheduleRestart);
      // The library lists IPv4 addresses first.
      zeroconf.on('resolved', ({ addresses: [host], port, txt }) => {
        if (!host || txt.id !== discoveryId) return;
        listener({
          name: txt.name ?? null,
          address: `${host}:${port}`,
          openStream: () => connectTcp(host, port),
        });
      });
      startNativeScan();
      return () => {
        scheduleRestart.cancel();
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      };
    },
  };
}
