import { formatPercent } from '@reader/common/src/page/ProgressBar';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { IconRow, ProgressRow } from '../../ui/rows';
import { colors } from '../../ui/theme';
import { BookmarkRow } from './BookmarkRow';
import type { ContentsEntry } from './buildContents';

/** A row has room for about 18 characters, so "Chapter 3. The Inn" is shown as "3. The Inn". */
const REDUNDANT_PREFIX = /^chapter\s+(?=(?:\d+|[ivxlc]+)\b[.:]?\s+\S)/i;

interface ContentsRowProps {
  bookId: string;
  entry: ContentsEntry;
}

export function ContentsRow({ bookId, entry }: ContentsRowProps): ReactElement {
  const { t } = useTranslation('wear');
  const { receiver, navigator, reportSaveError } = useRuntime();
  const { offset } = entry;

  function jumpToEntry(): void {
    void receiver.library
      .saveReadingOffset(bookId, offset)
      .catch(reportSaveError)
      .then(() => navigator.popToRoute('reader'));
  }

  switch (entry.type) {
    case 'chapter':
      return (
        <ProgressRow
          aria-label={t('progressLabel', {
            title: entry.title,
            percent: formatPercent(entry.fraction),
          })}
          title={entry.title.replace(REDUNDANT_PREFIX, '')}
          fraction={entry.fraction}
          caption={entry.isCurrent ? formatPercent(entry.fraction) : undefined}
          backgroundColor={entry.isCurrent ? colors.accentContainer : colors.surface}
          onPress={jumpToEntry}
        />
      );
    case 'resume':
      return (
        <IconRow
          icon={CornerDownRight}
          label={t('contents.resume', { percent: formatPercent(entry.fraction) })}
          backgroundColor={colors.nestedSurface}
          onPress={jumpToEntry}
        />
      );
    case 'bookmark':
      return (
        <BookmarkRow
          excerpt={entry.excerpt}
          onPress={jumpToEntry}
          onRemove={() =>
            navigator.pushRoute({ name: 'removeBookmark', bookId, offset, excerpt: entry.excerpt })
          }
        />
      );
    case 'gap':
      return (
        <View style={styles.gap}>
          <AppText variant="caption" color={colors.secondaryText} isCentered>
            {t('contents.gap')}
          </AppText>
        </View>
      );
  }
}

const styles = StyleSheet.create({ gap: { flex: 1, justifyContent: 'center' } });
