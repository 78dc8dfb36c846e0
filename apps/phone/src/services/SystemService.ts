export interface SystemService {
  /** BCP 47 tag of the user's preferred language. */
  locale: string;
  appVersion: string;
  /** Opens this app's page in the system settings, which lists its permissions. */
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  /** Android only. */
  openLocationSettings(): Promise<void>;
}
