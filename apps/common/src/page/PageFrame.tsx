import type { ReadingPrefs, WatchScreen } from '@reader/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { READING_THEMES } from '../design/readingThemes';
import { RING_INNER_INSET } from './createPageLayout';
import { formatPercent, ProgressBar } from './ProgressBar';
import { ProgressRing } from './ProgressRing';
import { StatusLine, StatusText } from './StatusLine';

const RING_STROKE_WIDTH = 3;
const RING_MARGIN = RING_INNER_INSET - RING_STROKE_WIDTH;
const FOOTER_RING_SIZE = 14;

export interface PageFrameProps {
  screen: WatchScreen;
  theme: ReadingPrefs['theme'];
  clockText: string;
  /** Read fraction of the chapter, in [0, 1]. Without it the footer has no progress. */
  chapterFraction?: number;
  /** Remaining fraction of the auto-paging interval, in [0, 1]. Without it there is no ring. */
  countdownFraction?: number;
  beforeClock?: ReactNode;
  afterClock?: ReactNode;
  /** Replaces the chapter progress. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The background, clock, footer and countdown ring around a page's text. */
export function PageFrame(props: PageFrameProps): ReactElement {
  const { screen, chapterFraction, countdownFraction } = props;
  const colors = READING_THEMES[props.theme];
  const isRound = screen.shape === 'round';

  const ring = countdownFraction !== undefined && (
    <View testID="countdown-ring" style={isRound && styles.rimRing}>
      <ProgressRing
        size={isRound ? screen.width - 2 * RING_MARGIN : FOOTER_RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
        fraction={countdownFraction}
        color={colors.accent}
        trackOpacity={isRound ? 0 : undefined}
      />
    </View>
  );
  const progress = chapterFraction !== undefined && (
    <>
      <ProgressBar
        fraction={chapterFraction}
        color={colors.secondaryText}
        style={{ width: screen.width * (isRound ? 0.15 : 0.36) }}
      />
      <StatusText text={formatPercent(chapterFraction)} color={colors.secondaryText} />
    </>
  );

  return (
    <View
      style={{ width: screen.width, height: screen.height, backgroundColor: colors.background }}
    >
      {props.children}
      <StatusLine screen={screen} edge="top">
        {props.beforeClock}
        <StatusText text={props.clockText} color={colors.secondaryText} />
        {props.afterClock}
      </StatusLine>
      <StatusLine screen={screen} edge="bottom">
        {props.footer ?? progress}
        {!isRound && ring}
      </StatusLine>
      {isRound && ring}
    </View>
  );
}

const styles = StyleSheet.create({
  rimRing: { position: 'absolute', top: RING_MARGIN, left: RING_MARGIN, pointerEvents: 'none' },
});
