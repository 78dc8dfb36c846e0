import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Separator } from './Separator';
import { radii, spacing, useColors } from './tokens';

interface GroupProps {
  title?: string;
  footer?: string;
  /** One element for each row. */
  children: ReactNode;
}

/** Rows on one rounded surface, with separators between them. */
export function Group({ title, footer, children }: GroupProps): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="captionLabel" color="secondaryText" style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={[styles.surface, { backgroundColor: useColors().surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  surface: { borderRadius: radii.group, paddingHorizontal: spacing.lg },
});
