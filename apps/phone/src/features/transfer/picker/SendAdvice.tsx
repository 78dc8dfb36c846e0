import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import type { SendCheck } from './checkSend';

interface SendAdviceProps {
  check: SendCheck;
  areFontsKnown: boolean;
  onSelectChapters: (chapterIds: string[]) => void;
  onCheckAgain: () => void;
}

export function SendAdvice(props: SendAdviceProps): ReactNode {
  const { check, areFontsKnown, onSelectChapters, onCheckAgain } = props;
  const { chapterCount, missingScript, nextChapterIds, fittingChapterCount: fittingCount } = check;
  const { t } = useTranslation('picker');
  return (
    <>
      {missingScript && (
        <Banner
          icon={Languages}
          message={t(areFontsKnown ? 'missingFont' : 'unknownFont', {
            script: t(`scripts.${missingScript}`),
          })}
        />
      )}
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
