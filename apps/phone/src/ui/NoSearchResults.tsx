import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';
import { spacing } from './tokens';

/** Stays at the top of its list, where the keyboard does not cover it. */
export function NoSearchResults(text: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <EmptyState picture={<IconCircle icon={SearchX} tone="neutral" size={72} />} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xxl, paddingHorizontal: spacing.gutter },
});
