import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { PageLines } from '@reader/common/src/page/PageLines';
import type { Page, PageLayout } from '@reader/pagination';
import type { ReadingPrefs } from '@reader/protocol';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { EdgeFade } from '../../ui/EdgeFade';

const MANUAL_SCROLL_DURATION_MS = 160;

interface ScrollingLinesProps {
  topPage: Page;
  /** Consecutive one-line pages, including `topPage`. */
  pages: readonly Page[];
  layout: PageLayout;
  prefs: ReadingPrefs;
  /** The time in which `topPage` scrolls out of view, or null while paused. */
  durationMs: number | null;
}

/** Returns the distance from the first of `pages` to the one that starts at `offset`. */
function getDistance(pages: readonly Page[], offset: number): number {
  return sumBy(pages, (page) => (page.startOffset < offset ? page.height : 0));
}

export function ScrollingLines(props: ScrollingLinesProps): ReactElement {
  const { topPage, pages, layout, prefs, durationMs } = props;
  const { screen } = useServices();
  const [translateY] = useState(() => new Animated.Value(0));

  // A line keeps its coordinate while it is mounted, so the native animation never has to jump.
  const [anchor, setAnchor] = useState({ offset: topPage.startOffset, y: 0 });
  const getY = (offset: number): number =>
    anchor.y + getDistance(pages, offset) - getDistance(pages, anchor.offset);
  const topY = getY(topPage.startOffset);
  if (anchor.offset !== topPage.startOffset) setAnchor({ offset: topPage.startOffset, y: topY });

  useEffect(() => {
    const isPaused = durationMs === null;
    const animation = Animated.timing(translateY, {
      toValue: isPaused ? -topY : -(topY + topPage.height),
      duration: durationMs ?? MANUAL_SCROLL_DURATION_MS,
      easing: isPaused ? Easing.out(Easing.quad) : Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY, topY, topPage.height, durationMs]);

  const fade = {
    color: READING_THEMES[prefs.theme].background,
    fadeHeight: screen.shape === 'round' ? 12 : 6,
  };
  const opaqueHeight = layout.insets.top - fade.fadeHeight + 2;
  return (
    <View style={[StyleSheet.absoluteFill, styles.viewport]}>
      <Animated.View style={{ transform: [{ translateY }] }}>
        {pages.map((page) => (
          <View key={page.startOffset} style={[styles.line, { top: getY(page.startOffset) }]}>
            <PageLines lines={page.lines} layout={layout} prefs={prefs} />
          </View>
        ))}
      </Animated.View>
      <EdgeFade edge="top" opaqueHeight={opaqueHeight} {...fade} />
      <EdgeFade edge="bottom" opaqueHeight={opaqueHeight} {...fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  line: { position: 'absolute', left: 0, right: 0 },
});
