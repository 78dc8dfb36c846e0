import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { AppText } from './AppText';
import { ScreenFooter } from './Screen';
import { ScrollBody } from './ScrollBody';
import { spacing, useColors } from './tokens';

const MAX_HEIGHT_FRACTION = 0.88;

interface SheetProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
}

/** The root of a route that is presented as a bottom sheet. */
export function Sheet({ title, subtitle, children, footer }: SheetProps): ReactNode {
  const { Container } = useServices().sheetPresenter;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const backgroundColor = useColors().background;
  return (
    <Container>
      <View collapsable={false} style={{ flexShrink: 1, maxHeight, backgroundColor }}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && <AppText color="secondaryText">{subtitle}</AppText>}
        </View>
        <ScrollBody
          hasFooter
          nestedScrollEnabled
          alwaysBounceVertical={false}

          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollBody>
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 28, paddingBottom: spacing.lg, paddingHorizontal: spacing.gutter },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
