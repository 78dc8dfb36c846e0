import { DETECTION_PRESETS, type DetectionPreset } from '@reader/book';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { closeScreen } from '../../../ui/closeScreen';
import { Group } from '../../../ui/Group';
import { ListRow } from '../../../ui/ListRow';
import { AppText } from '../../../ui/AppText';
import { CheckCircle } from '../../../ui/CheckCircle';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Sheet } from '../../../ui/Sheet';
import { BookReadState } from '../../library/BookReadState';
import { useEditor } from './EditorContext';
import { type PresetDetection, usePresetDetections } from './usePresetDetections';

function DetectionResult({ detection }: { detection: PresetDetection | undefined }): ReactNode {
  const { t } = useTranslation(['chapterEditor', 'common']);
  const count = detection?.chapters?.length;
  if (count === undefined) {
    return (
      <View style={styles.progress}>
        <ProgressBar fraction={detection?.fraction ?? 0} label={t('detection.title')} />
      </View>
    );
  }
  return (
    <AppText variant="captionLabel" isTabular>
      {count > 0 ? t('common:chapterCount', { count }) : t('detection.noMatches')}
    </AppText>
  );
}

/** Shows how many chapters each preset finds, before the user applies one. */
export function DetectChaptersSheet(): ReactNode {
  const { t } = useTranslation('chapterEditor');
  const { draft } = useEditor();
  const { detections, hasFailed, reload } = usePresetDetections();
  const [selectedPreset, setSelectedPreset] = useState<DetectionPreset>('automatic');
  const chapters = detections[selectedPreset]?.chapters ?? [];
  const count = chapters.length;

  function applyChapters(): void {
    draft.replaceChapters(chapters);
    closeScreen();
  }

  const footer = (
    <Button
      label={count > 0 ? t('detection.apply', { count }) : t('detection.applyNothing')}
      isDisabled={count === 0}
      onPress={applyChapters}
    />
  );
  return (
    <Sheet title={t('detection.title')} subtitle={t('detection.hint')} footer={footer}>
      {hasFailed ? (
        <BookReadState hasFailed reload={reload} />
      ) : (
        <Group>
          {DETECTION_PRESETS.map((preset) => (
            <ListRow
              key={preset}
              title={t(`detection.presets.${preset}.name`)}
              subtitle={t(`detection.presets.${preset}.description`)}
              leading={<CheckCircle isChecked={preset === selectedPreset} />}
              trailing={<DetectionResult detection={detections[preset]} />}
              isSelected={preset === selectedPreset}
              isDisabled={detections[preset]?.chapters?.length === 0}
              onPress={() => setSelectedPreset(preset)}
            />
          ))}
        </Group>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { width: 56 },
});
