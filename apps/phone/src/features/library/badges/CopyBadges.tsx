import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { spacing } from '../../../ui/tokens';
import type { CopySummary } from './summarizeWatches';

function CopyBadge({ copy, chapterCount }: { copy: CopySummary; chapterCount: number }): ReactNode {
  const { t } = useTranslation('library');
  const { watchName, savedChapterCount } = copy;
  if (copy.isOutdated) {
    return <Badge icon={RefreshCw} tone="warning" label={t('copy.outdated', { watchName })} />;
  }
  if (savedChapterCount < chapterCount) {
    const label = t('copy.partial', { watchName, savedChapterCount, chapterCount });
    return <Badge icon={Check} label={label} />;
  }
  return <Badge icon={Check} label={watchName} description={t('copy.saved', { watchName })} />;
}

interface CopyBadgesProps {
  copies: readonly CopySummary[];
  chapterCount: number;
}

/** One badge for each watch that holds the book. */
export function CopyBadges({ copies, chapterCount }: CopyBadgesProps): ReactNode {
  if (copies.length === 0) return null;
  return (
    <View style={styles.badges}>
      {copies.map((copy) => (
        <CopyBadge key={copy.id} copy={copy} chapterCount={chapterCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.sm },
});
