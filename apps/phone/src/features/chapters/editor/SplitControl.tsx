import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useEditor } from './EditorContext';
import type { SplitPoint } from './findSplitPoint';

/** The Split button, below a line that says what it will do. */
export function SplitControl({ splitPoint }: { splitPoint: SplitPoint | null }): ReactNode {
  const { t } = useTranslation('chapterEditor');
  const { haptics } = useServices();
  const { draft } = useEditor();
  const [isSplitting, setIsSplitting] = useState(false);
  const [failedPoint, setFailedPoint] = useState<SplitPoint>();
  const hasFailed = splitPoint === failedPoint;
  const hint = splitPoint ? t('splitPreview', { excerpt: splitPoint.excerpt }) : t('cursorHint');

  async function splitChapter(): Promise<void> {
    if (!splitPoint) return;
    setIsSplitting(true);
    try {
      await draft.splitChapter(splitPoint.offset);
      haptics.playEffect('success');
    } catch {
      setFailedPoint(splitPoint);
    }
    setIsSplitting(false);
  }

  return (
    <>
      <AppText
        aria-live="polite"
        variant="caption"
        color={hasFailed ? 'destructive' : 'secondaryText'}
        isCentered
        numberOfLines={2}
      >
        {hasFailed ? t('splitFailure') : hint}
      </AppText>
      <Button
        label={t('split')}
        icon={Scissors}
        isDisabled={!splitPoint}
        isBusy={isSplitting}
        onPress={() => void splitChapter()}
      />
    </>
  );
}
