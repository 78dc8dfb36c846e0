import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/tokens';

const SECTION_KEYS = {
  privacy: ['phone', 'watch', 'purchases', 'deletion'],
  terms: ['books', 'plans', 'renewal', 'refunds', 'warranty'],
} as const;

function LegalPage({ page }: { page: keyof typeof SECTION_KEYS }): ReactNode {
  const { t } = useTranslation('legal');
  return (
    <Screen>
      <ScreenHeader title={t(`${page}.title`)} dismissKind="close" />
      <ScreenContent>
        <AppText variant="bookText">{t(`${page}.lead`)}</AppText>
        {SECTION_KEYS[page].map((key) => (
          <View key={key} style={styles.section}>
            <AppText role="heading" variant="headline">
              {t(`sections.${key}.title`)}
            </AppText>
            <AppText color="secondaryText" selectable>
              {t(`sections.${key}.text`)}
            </AppText>
          </View>
        ))}
      </ScreenContent>
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return <LegalPage page="privacy" />;
}

export function TermsScreen(): ReactNode {
  return <LegalPage page="terms" />;
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
