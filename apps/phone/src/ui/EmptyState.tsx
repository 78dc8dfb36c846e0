import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from './tokens';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

/** A centered picture, message and action, for an empty, failed or finished screen. */
export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        {picture}
      </View>
      <View style={styles.section}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.section}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  picture: { alignItems: 'center' },
  section: { width: '100%', maxWidth: 320, alignSelf: 'center', gap: spacing.sm },
});
