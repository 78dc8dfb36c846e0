import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from './tokens';

interface HeroProps {
  picture?: ReactNode;
  title: string;
  message?: string;
  /** Details below the message. */
  children?: ReactNode;
}

/** The centered picture, title and message at the top of a screen. */
export function Hero({ picture, title, message, children }: HeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <View style={styles.picture}>{picture}</View>
      <AppText role="heading" variant="title" isCentered isTabular>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" isCentered isTabular>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  picture: { alignItems: 'center', paddingBottom: spacing.md },
});
