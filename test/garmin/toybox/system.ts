import type { DeviceProfile } from '../deviceProfiles';
import { createScope } from '../interpreter/Scope';
import { defineException } from './lang';

export type Language = 'eng' | 'zhs';

export interface DeviceState {
  readonly profile: DeviceProfile;
  readonly language: Language;
  isDisplayOff: boolean;
}

const LANGUAGES = {
  LANGUAGE_ARA: 8389920,
  LANGUAGE_CHS: 8389372,
  LANGUAGE_CHT: 8389371,
  LANGUAGE_ENG: 8389355,
  LANGUAGE_HEB: 8389919,
  LANGUAGE_JPN: 8389373,
  LANGUAGE_KOR: 8389696,
  LANGUAGE_THA: 8389548,
};
const SCREEN_SHAPES = { round: 1, square: 3 };
const DISPLAY_MODE_OFF = 2;
const MAX_BACKLIGHT_DURATION_MS = 60_000;

export function createSystemModule(device: DeviceState) {
  const { profile, language } = device;
  const launchTime = Date.now();
  return createScope({
    ...LANGUAGES,
    DISPLAY_MODE_OFF,
    SCREEN_SHAPE_ROUND: SCREEN_SHAPES.round,
    ...(profile.isAmoled && { getDisplayMode: () => (device.isDisplayOff ? DISPLAY_MODE_OFF : 0) }),
    getTimer: () => Date.now() - launchTime,
    getClockTime: () => createScope({ hour: 22, min: 9, sec: 30 }),
    getDeviceSettings: () =>
      createScope({
        is24Hour: false,
        requiresBurnInProtection: profile.isAmoled,
        screenWidth: profile.width,
        screenHeight: profile.height,
        screenShape: SCREEN_SHAPES[profile.shape],
        systemLanguage: language === 'zhs' ? LANGUAGES.LANGUAGE_CHS : LANGUAGES.LANGUAGE_ENG,
      }),
  });
}

export function createAttentionModule() {
  const { exceptionClass, throwException } = defineException();
  let firstCallTime: number | undefined;
  return createScope({
    BacklightOnTooLongException: exceptionClass,
    backlight: () => {
      firstCallTime ??= Date.now();
      if (Date.now() - firstCallTime > MAX_BACKLIGHT_DURATION_MS) throwException();
    },
  });
}
