import { formatPercent } from '@reader/common/src/page/ProgressBar';
import { ProgressRing } from '@reader/common/src/page/ProgressRing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBooks, useIncomingTransfer, useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/buttons';
import { colors, TOUCH_TARGET_SIZE } from '../../ui/theme';

const RING_MARGIN = 4;

export function ReceivingScreen(): ReactNode {
  const { t } = useTranslation('wear');
  const { services, navigator } = useRuntime();
  const transfer = useIncomingTransfer();
  const books = useBooks();
  if (!transfer) return null;

  const { bookId, title, fraction } = transfer;
  const ringSize = Math.min(services.screen.width, services.screen.height) - 2 * RING_MARGIN;
  return (
    <View style={styles.centered}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <ProgressRing size={ringSize} strokeWidth={5} fraction={fraction} color={colors.accent} />
      </View>
      <AppText role="heading" variant="body" color={colors.secondaryText} style={styles.heading}>
        {t(fraction < 1 ? 'receiving.title' : 'receiving.complete')}
      </AppText>
      <AppText variant="display">{formatPercent(fraction)}</AppText>
      <AppText variant="bookTitle" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.footer}>
        {books.some((book) => book.id === bookId) ? (
          <TextButton
            label={t('receiving.readNow')}
            tone="neutral"
            onPress={() => navigator.openBook(bookId)}
          />
        ) : (
          <AppText variant="caption" color={colors.secondaryText}>
            {t('receiving.keepOpen')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  heading: { marginTop: 14 },
  title: { maxWidth: '76%' },
  footer: { height: TOUCH_TARGET_SIZE, marginTop: 4, justifyContent: 'center' },
});
