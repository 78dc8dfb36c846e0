import { getStatusLineMargin, STATUS_LINE_HEIGHT } from '@reader/common/src/page/createPageLayout';
import { StatusLine, StatusText } from '@reader/common/src/page/StatusLine';
import type { WatchScreen } from '@reader/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { EdgeFade } from './EdgeFade';
import { colors } from './theme';
import { useClockText } from './useClockText';

const CLOCK_GAP = 4;

/** Returns the distance from the top edge at which content clears the clock. */
export function getContentTop(screen: WatchScreen): number {
  return getStatusLineMargin(screen) + STATUS_LINE_HEIGHT + CLOCK_GAP;
}

/** A black screen with the time at its top. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const { screen } = useServices();
  const clockText = useClockText();
  return (
    <View style={styles.screen}>
      {children}
      <StatusLine screen={screen} edge="top">
        <StatusText text={clockText} color={colors.secondaryText} />
      </StatusLine>
    </View>
  );
}

/** Goes after scrolling content inside a `Screen`. */
export function ClockBackdrop(): ReactElement {
  const { screen } = useServices();
  return (
    <EdgeFade
      edge="top"
      opaqueHeight={getContentTop(screen) - CLOCK_GAP}
      fadeHeight={2 * CLOCK_GAP}
      color={colors.background}
    />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
