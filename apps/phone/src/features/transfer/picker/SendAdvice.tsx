import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Watch } from '../../../storage/rows/watch';
import { Banner } from '../../../ui/Banner';
import type { SendCheck } from './checkSend';
import { FontWarning } from './FontWarning';

interface SendAdviceProps {
  check: SendCheck;
  watch: Watch;
  onSelectChapters: (chapterIds: string[]) => void;
  onCheckAgain: () => void;
}

export function SendAdvice(props: SendAdviceProps): ReactNode {
  const { check, watch, onSelectChapters, onCheckAgain } = props;
  const { chapterCount, missingScript, nextChapterIds, fittingChapterCount: fittingCount } = check;
  const { t } = useTranslation('picker');
  return (
    <>
      {missingScript && <FontWarning key={watch.id} watch={watch} script={missingScript} />}
      {fittingCount === 0 && (
        <Banner
          message={t('watchFull')}
          action={{ label: t('checkAgain'), onPress: onCheckAgain }}
        />
      )}
      {fittingCount > 0 && fittingCount < chapterCount && (
        <Banner message={t('partlyFits', { fittingCount, chapterCount })} />
      )}
      {fittingCount > 0 && nextChapterIds && (
        <Banner
          tone="accent"
          icon={Clock}
          message={t('longSend')}
          action={{
            label: t('selectNext', { count: nextChapterIds.length }),
            onPress: () => onSelectChapters(nextChapterIds),
          }}
        />
      )}
    </>
  );
}
