import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { getContentTop, Screen } from '../../ui/Screen';

interface SettingLayoutProps {
  title: string;
  preview?: ReactNode;
  /** The controls, drawn in one row. */
  children: ReactNode;
}

/** The screen of one setting. */
export function SettingLayout({ title, preview, children }: SettingLayoutProps): ReactElement {
  const { screen } = useServices();
  const paddingBottom = screen.height * (screen.shape === 'round' ? 0.14 : 0.04);
  return (
    <Screen>
      <View style={[styles.content, { paddingTop: getContentTop(screen), paddingBottom }]}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.content}>
          {preview}
          <View style={styles.controls}>{children}</View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'space-evenly' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
