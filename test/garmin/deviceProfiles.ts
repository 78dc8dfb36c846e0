/** Values from Garmin's device reference. */
export interface DeviceProfile {
  id: string;
  shape: 'round' | 'square';
  width: number;
  height: number;
  isAmoled: boolean;
  fontFamily: string;
  /** From `FONT_XTINY` to `FONT_NUMBER_MILD`. */
  fontHeights: number[];
}

export const FENIX_7S: DeviceProfile = {
  id: 'fenix7s',
  shape: 'round',
  width: 240,
  height: 240,
  isAmoled: false,
  fontFamily: 'Roboto Condensed',
  fontHeights: [19, 26, 29, 34, 37, 55],
};

export const FENIX_7: DeviceProfile = {
  ...FENIX_7S,
  id: 'fenix7',
  width: 260,
  height: 260,
  fontHeights: [19, 28, 31, 37, 40, 59],
};

export const FORERUNNER_965: DeviceProfile = {
  id: 'fr965',
  shape: 'round',
  width: 454,
  height: 454,
  isAmoled: true,
  fontFamily: 'Roboto',
  fontHeights: [37, 47, 53, 61, 71, 103],
};

export const VENU_X1: DeviceProfile = {
  ...FORERUNNER_965,
  id: 'venux1',
  shape: 'square',
  width: 448,
  height: 486,
};
