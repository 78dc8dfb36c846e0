// Every permission of the apps, with its reason. The generated projects must have exactly these.

export const PHONE_IOS_PERMISSIONS = {
  NSBluetoothAlwaysUsageDescription: 'Sends books to Garmin and Wear OS watches',
  NSLocalNetworkUsageDescription: 'Finds a Wear OS watch and sends books to it over Wi-Fi',
  'bluetooth-central': 'Continues a Bluetooth transfer in the background',
  processing: 'Runs the background task that resumes transfers',
  fetch: 'Added by expo-task-manager, on which that task runs',
  'com.apple.security.application-groups': 'Shares the Live Activity layout with its extension',
};

export const PHONE_ANDROID_PERMISSIONS = {
  BLUETOOTH_SCAN: 'Finds a Wear OS watch; declared as never used for location',
  BLUETOOTH_CONNECT: 'Sends books to a Wear OS watch',
  BLUETOOTH: 'Connects on Android 11 and earlier',
  BLUETOOTH_ADMIN: 'Scans on Android 11 and earlier',
  ACCESS_FINE_LOCATION: 'Required for a Bluetooth scan on Android 11 and earlier',
  ACCESS_COARSE_LOCATION: 'Must accompany ACCESS_FINE_LOCATION',
  INTERNET: 'Opens the TCP socket to a Wear OS watch on the local network',
  ACCESS_NETWORK_STATE: 'Required for mDNS and by the background task',
  ACCESS_WIFI_STATE: 'Required for mDNS',
  CHANGE_WIFI_MULTICAST_STATE: 'Receives mDNS answers',
  CHANGE_NETWORK_STATE: 'Lets a connectedDevice service start without a Bluetooth permission',
  FOREGROUND_SERVICE: 'Continues a transfer in the background',
  FOREGROUND_SERVICE_CONNECTED_DEVICE: 'The type of that service',
  POST_NOTIFICATIONS: 'Shows the progress of a transfer',
  WAKE_LOCK: 'Continues a transfer while the screen is off',
  RECEIVE_BOOT_COMPLETED: 'Restores the background task after a reboot',
  VIBRATE: 'Plays haptics',
  'com.android.vending.BILLING': 'Sells the paid tier',
};

export const WEAR_OS_PERMISSIONS = {
  BLUETOOTH_ADVERTISE: 'Lets the phone find the watch',
  BLUETOOTH_CONNECT: 'Runs the GATT server',
  BLUETOOTH: 'Runs the GATT server on Wear OS 3',
  BLUETOOTH_ADMIN: 'Advertises on Wear OS 3',
  INTERNET: 'Accepts the TCP connection of the phone on the local network',
  ACCESS_NETWORK_STATE: 'Observes the Wi-Fi connection',
  CHANGE_NETWORK_STATE: 'Requests Wi-Fi, which a watch otherwise leaves off',
  CHANGE_WIFI_MULTICAST_STATE: 'Receives mDNS queries',
  VIBRATE: 'Plays haptics',
};
