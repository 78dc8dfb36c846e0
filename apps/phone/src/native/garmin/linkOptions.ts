/** The `id` in apps/garmin/manifest.xml. */
const APP_ID = 'fb5e552c-aeec-4d01-85d3-71722cb56d61';

export const GARMIN_LINK_OPTIONS = {
  appId: APP_ID,
  /** The Connect IQ Store assigns it when the reader is published. */
  storeId: process.env.EXPO_PUBLIC_GARMIN_STORE_ID ?? APP_ID,
  urlScheme: 'ebookreader',
};
