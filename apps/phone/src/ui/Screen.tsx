import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollBody } from './ScrollBody';
import { spacing, useColors } from './tokens';

/** Appears at the top of every screen, because nothing can be drawn over a native modal. */
export const AppBannerContext = createContext<ReactNode>(null);

/** The root of a screen. It keeps its content below the status bar and above the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = useColors().background;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop, backgroundColor }}>
      {use(AppBannerContext)}
      {children}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with the gutter and a gap between its sections. */
export function ScreenContent({
  hasFooter,
  children,
}: PropsWithChildren<{ hasFooter?: boolean }>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = hasFooter ? spacing.sm : bottom + spacing.xl;
  return (
    <ScrollBody hasFooter={hasFooter} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollBody>
  );
}

/** Keeps a screen's actions visible below its body and above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.gutter);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
