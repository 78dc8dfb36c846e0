import { Tabs } from 'expo-router/js-tabs';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useColors } from '../../ui/tokens';

const ICON_AREA_HEIGHT = 44;
const LABEL_LINE_HEIGHT = 14;
const TABS = [
  { routeName: 'index', titleKey: 'tabs.library', TabIcon: LibraryBig },
  { routeName: 'watches', titleKey: 'tabs.watches', TabIcon: Watch },
  { routeName: 'settings', titleKey: 'tabs.settings', TabIcon: Settings2 },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation('common');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const labelHeight = LABEL_LINE_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: useColors().secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: LABEL_LINE_HEIGHT },
        tabBarStyle: {
          height: ICON_AREA_HEIGHT + labelHeight + paddingBottom,
          paddingTop: spacing.xs,
          paddingBottom,
        },
      }}
    >
      {TABS.map(({ routeName, titleKey, TabIcon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ color, focused }) => (
              <TabIcon color={color} strokeWidth={focused ? 2.2 : 1.7} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
