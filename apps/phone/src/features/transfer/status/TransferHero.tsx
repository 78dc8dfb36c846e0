import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { Transfer } from '../../../storage/rows/transfer';
import { Footnote } from '../../../ui/Footnote';
import { Hero } from '../../../ui/Hero';
import { IconCircle } from '../../../ui/IconCircle';
import { ProgressRing } from '../../../ui/ProgressRing';
import { type ColorName, radii, spacing, useColors } from '../../../ui/tokens';
import { useIsShortScreen } from '../../../ui/useIsShortScreen';
import { BookCover } from '../../library/BookCover';
import { describeProgress, describeTransfer } from './describeTransfer';
import type { TransferDetails } from './TransferDetails';

const RING_COLORS: Partial<Record<Transfer['state'], ColorName>> = {
  failed: 'warning',
  cancelled: 'secondaryText',
};
const COVER_WIDTH_FRACTION = 0.42;
/** Progress updates ten times a second, and the cover does not depend on it. */
const MemoizedBookCover = memo(BookCover);

export function TransferHero({ details }: { details: TransferDetails }): ReactNode {
  const { t, i18n } = useTranslation('transfer');
  const backgroundColor = useColors().background;
  const ringSize = useIsShortScreen() ? 132 : 172;
  const { state } = details.transfer;
  const { fraction } = details.figures;
  const progressText = describeProgress(details, i18n);

  const picture = (
    <View>
      <ProgressRing
        label={t('progress')}
        fraction={fraction}
        size={ringSize}
        color={RING_COLORS[state]}
      >
        <MemoizedBookCover book={details.book} width={ringSize * COVER_WIDTH_FRACTION} />
      </ProgressRing>
      {state === 'saved' && (
        <Animated.View entering={ZoomIn} style={[styles.savedMark, { backgroundColor }]}>
          <IconCircle icon={Check} tone="primary" />
        </Animated.View>
      )}
    </View>
  );
  return (
    <Hero picture={picture} {...describeTransfer(details, i18n)}>
      {progressText !== null && <Footnote>{progressText}</Footnote>}
    </Hero>
  );
}

const styles = StyleSheet.create({
  savedMark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});
