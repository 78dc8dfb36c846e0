import type { ImportStep } from '@reader/book';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Spinner';
import { IMPORT_STAGES, type ImportStage } from './importProgress';

interface ImportStepRowProps {
  step: ImportStep;
  currentStage: ImportStage;
}

export function ImportStepRow({ step, currentStage }: ImportStepRowProps): ReactNode {
  const { t } = useTranslation('bookImport');
  const title = t(`stages.${step}`);
  if (step === currentStage) return <ListRow title={title} trailing={<Spinner />} />;
  if (IMPORT_STAGES.indexOf(step) > IMPORT_STAGES.indexOf(currentStage)) {
    return <ListRow title={title} titleColor="secondaryText" />;
  }
  const checkMark = (
    <View accessible role="img" aria-label={t('stepDone')}>
      <Icon icon={Check} size={20} color="accent" strokeWidth={2.4} />
    </View>
  );
  return <ListRow title={title} trailing={checkMark} />;
}
