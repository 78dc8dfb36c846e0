import { formatPercent } from '@reader/common/src/page/ProgressBar';
import {
  AUTO_PAGE_SECONDS_RANGE,
  BRIGHTNESS_RANGE,
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
} from '@reader/protocol';
import { clamp, round } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { NumericSetting } from '../../runtime/Navigator';

const SETTING_RANGES = {
  fontSize: FONT_SIZE_RANGE,
  lineSpacing: LINE_SPACING_RANGE,
  brightness: BRIGHTNESS_RANGE,
  autoPageSeconds: AUTO_PAGE_SECONDS_RANGE,
};

/** Returns `value` moved by `stepCount` steps, within the setting's range. */
export function stepSetting(setting: NumericSetting, value: number, stepCount: number): number {
  const { min, max, step } = SETTING_RANGES[setting];
  return clamp(round(value + stepCount * step, 1), min, max);
}

export function formatSetting(
  setting: NumericSetting,
  value: number,
  t: TFunction<'wear'>,
): string {
  switch (setting) {
    case 'fontSize':
      return String(value);
    case 'lineSpacing':
      return value.toFixed(1);
    case 'brightness':
      return formatPercent(value);
    case 'autoPageSeconds':
      return t('settings.seconds', { seconds: value });
  }
}
