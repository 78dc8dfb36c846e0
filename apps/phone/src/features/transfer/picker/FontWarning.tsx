import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Watch } from '../../../storage/rows/watch';
import type { MissingScript } from '../../../transports/garmin/findMissingScripts';
import { Banner } from '../../../ui/Banner';
import { useWatchInfoRequest } from './useWatchInfoRequest';

export function FontWarning({ watch, script }: { watch: Watch; script: MissingScript }): ReactNode {
  const { t } = useTranslation('picker');
  const { status, requestWatchInfo } = useWatchInfoRequest(watch);
  const label = watch.info && status === 'idle' ? t('checkAgain') : t(`fontCheck.${status}`);
  return (
    <Banner
      icon={Languages}
      message={t(watch.info ? 'missingFont' : 'unknownFont', { script: t(`scripts.${script}`) })}
      action={{ label, onPress: requestWatchInfo }}
    />
  );
}
