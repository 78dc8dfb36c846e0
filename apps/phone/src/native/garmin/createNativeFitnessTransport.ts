import { type NativeModule, requireNativeModule } from 'expo';
import * as Linking from 'expo-linking';
import type {
  FitnessDevice,
  FitnessDeviceList,
  FitnessTransport,
} from '../../services/FitnessTransport';
import { isGarminReturnUrl } from '../../services/isGarminReturnUrl';
import { GARMIN_LINK_OPTIONS } from './linkOptions';

interface LinkStatus {
  needsGarminConnect: boolean;
  isPermissionDenied: boolean;
  isBluetoothOff: boolean;
  devices: FitnessDevice[];
}

declare class GarminLinkModule extends NativeModule<{
  onDevicesChange: () => void;
  onMessage: (event: { deviceId: string; message: unknown }) => void;
}> {
  configureLink(options: typeof GARMIN_LINK_OPTIONS): void;
  getStatus(): Promise<LinkStatus>;
  /** iOS only. */
  selectDevices?(): Promise<void>;
  /** iOS only. */
  applySelectionUrl?(url: string): Promise<void>;
  isReaderInstalled: FitnessTransport['isReaderInstalled'];
  openReader: FitnessTransport['openReader'];
  openReaderStorePage: FitnessTransport['openReaderStorePage'];
  openGarminConnectStorePage: FitnessTransport['openGarminConnectStorePage'];
  sendMessage: FitnessTransport['sendMessage'];
}

function getIssue(status: LinkStatus): FitnessDeviceList['issue'] {
  if (status.needsGarminConnect) return 'garminConnectMissing';
  if (status.devices.length === 0) return null;
  if (status.isPermissionDenied) return 'permissionDenied';
  return status.isBluetoothOff ? 'bluetoothOff' : null;
}

export function createNativeFitnessTransport(): FitnessTransport {
  const link = requireNativeModule<GarminLinkModule>('GarminLink');
  link.configureLink(GARMIN_LINK_OPTIONS);

  // Any other URL must not reach the SDK, whose initialization asks for Bluetooth access.
  function handleUrl(url: string | null): void {
    if (url && isGarminReturnUrl(url)) link.applySelectionUrl?.(url).catch(console.warn);
  }
  // iOS can terminate the app while Garmin Connect is in front. The URL then launches it.
  handleUrl(Linking.getLinkingURL());
  Linking.addEventListener('url', ({ url }) => handleUrl(url));

  return {
    async listDevices() {
      const status = await link.getStatus();
      return { devices: status.devices, issue: getIssue(status) };
    },
    addDevicesListener(listener) {
      const subscription = link.addListener('onDevicesChange', listener);
      return () => subscription.remove();
    },
    addMessageListener(listener) {
      const subscription = link.addListener('onMessage', ({ deviceId, message }) =>
        listener(deviceId, message),
      );
      return () => subscription.remove();
    },
    selectDevices: async () => link.selectDevices?.(),
    isReaderInstalled: (deviceId) => link.isReaderInstalled(deviceId),
    openReader: (deviceId) => link.openReader(deviceId),
    openReaderStorePage: (deviceId) => link.openReaderStorePage(deviceId),
    openGarminConnectStorePage: () => link.openGarminConnectStorePage(),
    sendMessage: (deviceId, message) => link.sendMessage(deviceId, message),
  };
}
