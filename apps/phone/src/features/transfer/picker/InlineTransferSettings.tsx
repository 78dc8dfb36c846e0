import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatBytes } from '../../../i18n/formatQuantities';
import type { Watch } from '../../../storage/rows/watch';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Separator } from '../../../ui/Separator';
import { MIN_TARGET_SIZE, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { WatchTransferSettings } from '../../watches/WatchTransferSettings';

/** One line with the watch's transfer settings, which expands to their steppers. */
export function InlineTransferSettings({ watch }: { watch: Watch }): ReactNode {
  const { t } = useTranslation('picker');
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = t('settingsSummary', {
    chunkSize: formatBytes(watch.chunkSizeBytes),
    count: watch.chaptersPerSend,
  });
  return (
    <>
      <Separator />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText variant="caption" color="secondaryText" style={styles.summary}>
          {isExpanded ? t('settingsHint') : summary}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondaryText" />
      </Touchable>
      {isExpanded && <WatchTransferSettings watch={watch} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, paddingVertical: spacing.sm },
});
