import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/buttons';
import { colors } from '../../ui/theme';
import { LEFT_ZONE_WIDTH } from './TapZone';

/** A map of the page's tap zones, shown before the first page. */
export function GestureHint(): ReactElement {
  const { t } = useTranslation('wear');
  const { store } = useRuntime();

  return (
    <View style={styles.hint}>
      <View style={[styles.zone, styles.topZone]}>
        <Menu size={16} color={colors.accent} />
        <AppText variant="caption">{t('hint.menu')}</AppText>
      </View>
      <View style={styles.pageZones}>
        <View style={[styles.zone, styles.leftZone]}>
          <ChevronLeft size={18} color={colors.accent} />
          <AppText variant="caption">{t('hint.previous')}</AppText>
        </View>
        <View style={[styles.zone, styles.mainZone]}>
          <View style={styles.iconLabel}>
            <AppText variant="label">{t('hint.next')}</AppText>
            <ChevronRight size={18} color={colors.accent} />
          </View>
          <AppText variant="caption">{t('hint.nextDetail')}</AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.iconLabel}>
          <Bookmark size={13} color={colors.accent} />
          <AppText variant="caption">{t('hint.bookmark')}</AppText>
        </View>
        <TextButton
          label={t('hint.dismiss')}
          onPress={() => store.updateState({ hasSeenGestureHint: true })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, gap: 3, backgroundColor: colors.background },
  zone: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 8,
    backgroundColor: colors.surface,
  },
  topZone: { height: '27%', paddingTop: 6 },
  pageZones: { flex: 1, flexDirection: 'row', gap: 3 },
  leftZone: { width: LEFT_ZONE_WIDTH },
  mainZone: { flex: 1, backgroundColor: colors.accentContainer },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  footer: { alignItems: 'center', gap: 1, paddingTop: 5, paddingBottom: '4%' },
});
