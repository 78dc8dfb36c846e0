import { debounce } from 'es-toolkit';
import { BleErrorCode, type BleManager, type Device, ScanMode } from 'react-native-ble-plx';
import type { DiscoveredWatch, WatchScanner } from '../../services/WatchScanner';
import { connectGatt } from './connectGatt';

/** An error ends the native scan, for example when Android limits the rate of scans. */
const RESTART_DELAY_MS = 10_000;

interface Scan {
  discoveryId: string;
  listener(watch: DiscoveredWatch): void;
}

/** Serves overlapping scans from the one native scan that `BleManager` allows. */
export function createBleScanner(
  getManager: () => BleManager,
  onLocationOff: () => void,
): WatchScanner {
  const scans = new Set<Scan>();
  const scheduleRestart = debounce(restartNativeScan, RESTART_DELAY_MS);

  function reportDevice(device: Device): void {
    for (const scan of scans) {
      if (!device.serviceUUIDs?.includes(scan.discoveryId)) continue;
      scan.listener({
        name: device.localName,
        address: device.id,
        openStream: () => connectGatt(device),
      });
    }
  }

  function restartNativeScan(): void {
    const manager = getManager();
    scheduleRestart.cancel();
    manager.stopDeviceScan().catch(console.warn);
    if (scans.size === 0) return;
    const serviceUuids = [...scans].map(({ discoveryId }) => discoveryId);
    manager
      .startDeviceScan(serviceUuids, { scanMode: ScanMode.Balanced }, (error, device) => {
        if (device) reportDevice(device);
        else scheduleRestart();
        if (error?.errorCode === BleErrorCode.LocationServicesDisabled) onLocationOff();
      })
      .catch(scheduleRestart);
  }

  return {
    startScan(discoveryId, listener) {
      const scan = { discoveryId, listener };
      scans.add(scan);
      restartNativeScan();
      return () => {
        if (scans.delete(scan)) restartNativeScan();
      };
    },
  };
}
