import ChevronDown from 'lucide-react-native/icons/chevron-down';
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

/** One line with the watch's transfer settings, which a press turns into their steppers. */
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
      {isExpanded ? (
        <WatchTransferSettings watch={watch} />
      ) : (
        <Touchable aria-expanded={false} onPress={() => setIsExpanded(true)} style={styles.row}>
          <AppText variant="caption" color="secondaryText" style={styles.summary}>
            {summary}
          </AppText>
          <Icon icon={ChevronDown} size={18} color="secondaryText" />
        </Touchable>
      )}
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
  summary: { flex: 1 },
});
