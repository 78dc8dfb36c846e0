import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';

export const LEFT_ZONE_WIDTH = '32%';

interface TapZoneProps {
  area: keyof typeof areaStyles;
  label: string;
  onPress: () => void;
  /** Toggles the bookmark. */
  onLongPress?: () => void;
}

/** An invisible button over a part of the page. */
export function TapZone({ area, label, onPress, onLongPress }: TapZoneProps): ReactElement {
  const { t } = useTranslation('wear');
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={
        onLongPress && [{ name: 'longpress', label: t('reader.toggleBookmark') }]
      }
      onAccessibilityAction={onLongPress}
      android_disableSound
      onPress={onPress}
      onLongPress={onLongPress}
      style={areaStyles[area]}
    />
  );
}

const areaStyles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0, height: TOUCH_TARGET_SIZE },
  left: { position: 'absolute', top: 0, bottom: 0, left: 0, width: LEFT_ZONE_WIDTH },
  // Ends above the button of a notice.
  upperLeft: { position: 'absolute', top: 0, bottom: '38%', left: 0, width: LEFT_ZONE_WIDTH },
  main: { position: 'absolute', top: 0, bottom: 0, left: LEFT_ZONE_WIDTH, right: 0 },
});
