import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/tokens';

/** A passage set as a book page. An opening line that is the chapter's title is its heading. */
export function PassageText({ text, title }: { text: string; title: string }): ReactNode {
  const hasHeading = text.startsWith(`${title}\n`);
  const body = hasHeading ? text.slice(title.length) : text;
  return (
    <>
      <ScrollView contentContainerStyle={styles.passage}>
        {hasHeading && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        <AppText variant="bookText">{body.trim()}</AppText>
      </ScrollView>
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  passage: { gap: spacing.lg, padding: spacing.xl },
});
