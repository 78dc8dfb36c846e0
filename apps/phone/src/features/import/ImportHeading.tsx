import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { spacing } from '../../ui/tokens';

interface ImportHeadingProps {
  title: string;
  subtitle?: string;
  /** The picture above the title. */
  children: ReactNode;
}

export function ImportHeading({ title, subtitle, children }: ImportHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {children}
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText color="secondaryText" isCentered numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
