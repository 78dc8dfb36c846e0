import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Spinner } from '../../ui/Spinner';
import { spacing } from '../../ui/tokens';
import type { AsyncValue } from '../../ui/useAsyncValue';

/** Stands in for a book's content while it loads, or after reading it has failed. */
export function BookReadState({
  hasFailed,
  reload,
}: Pick<AsyncValue<unknown>, 'hasFailed' | 'reload'>): ReactNode {
  const { t } = useTranslation('common');
  return (
    <View style={styles.container}>
      {hasFailed ? (
        <Banner message={t('readFailure')} action={{ label: t('tryAgain'), onPress: reload }} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
