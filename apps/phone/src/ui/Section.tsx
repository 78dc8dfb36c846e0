import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from './tokens';

export interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Related controls between a small title and an explanation. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="captionLabel" color="secondaryText" style={styles.caption}>
          {title}
        </AppText>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
