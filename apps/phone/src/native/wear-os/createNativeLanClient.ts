import { connectTcp } from '@reader/common/src/native/nativeTcp';
import { MDNS_SERVICE_NAME } from '@reader/protocol';
import Zeroconf from 'react-native-zeroconf';
import type { LanClient } from '../../services/LanClient';

export function createNativeLanClient(): LanClient {
  return {
    startScan(discoveryId, listener) {
      // Each instance runs its own scan.
      const zeroconf = new Zeroconf();
      zeroconf.on('error', console.warn);
      // The library lists IPv4 addresses first.
      zeroconf.on('resolved', ({ addresses: [host], port, txt }) => {
        if (!host || txt.id !== discoveryId) return;
        listener({
          name: txt.name ?? null,
          address: `${host}:${port}`,
          openStream: () => connectTcp(host, port),
        });
      });
      zeroconf.scan({ type: MDNS_SERVICE_NAME, protocol: 'tcp' });
      return () => {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      };
    },
  };
}
