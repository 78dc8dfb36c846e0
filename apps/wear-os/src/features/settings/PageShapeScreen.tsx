import { createPageLayout, type PageShape } from '@reader/common/src/page/createPageLayout';
import { WatchPage } from '@reader/common/src/page/WatchPage';
import { iteratePages } from '@reader/pagination';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { colors } from '../../ui/theme';
import { SettingLayout } from './SettingLayout';
import { Swatch } from './Swatch';

const PREVIEW_SCALE = 0.39;

function PageShapeOption({ shape, text }: { shape: PageShape; text: string }): ReactElement {
  const { t } = useTranslation('wear');
  const { services, store } = useRuntime();
  const { screen } = services;
  const prefs = useReaderState((state) => state.prefs);
  const isSelected = useReaderState((state) => state.pageShape === shape);
  const layout = createPageLayout(screen, prefs, shape);
  const lines = iteratePages(text, layout).next().value?.lines ?? [];
  const label = t(`settings.pageShapes.${shape}`);

  return (
    <View style={styles.option}>
      <Swatch
        label={label}
        size={screen.width * PREVIEW_SCALE}
        isSelected={isSelected}
        onSelect={() => store.updateState({ pageShape: shape })}
      >
        <View style={styles.page}>
          <WatchPage screen={screen} prefs={prefs} layout={layout} lines={lines} clockText="" />
        </View>
      </Swatch>
      <AppText
        aria-hidden
        variant="caption"
        color={isSelected ? colors.accent : colors.secondaryText}
      >
        {label}
      </AppText>
    </View>
  );
}

export function PageShapeScreen({ excerpt }: { excerpt: string }): ReactElement {
  const { t } = useTranslation('wear');
  return (
    <SettingLayout title={t('settings.pageShape')}>
      <PageShapeOption shape="round" text={excerpt} />
      <PageShapeOption shape="square" text={excerpt} />
    </SettingLayout>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 3 },
  page: { transform: [{ scale: PREVIEW_SCALE }] },
});
