import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section, type SectionProps } from './Section';
import { Separator } from './Separator';
import { radii, spacing, useColors } from './tokens';

/** Rows on one rounded surface, with separators between them. Each child is one row. */
export function Group({ children, ...sectionProps }: SectionProps): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Section {...sectionProps}>
      <View style={[styles.surface, { backgroundColor: useColors().surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.group, paddingHorizontal: spacing.lg },
});
