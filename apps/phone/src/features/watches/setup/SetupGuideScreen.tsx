import { type WatchFamily, watchFamilySchema } from '@reader/protocol';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { closeScreen } from '../../../ui/closeScreen';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { EmptyState } from '../../../ui/EmptyState';
import { Group } from '../../../ui/Group';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { useRuntime } from '../../shell/RuntimeContext';
import { TransportIssueBanners } from '../TransportIssueBanners';
import { useWatchEntries } from '../useWatchEntries';
import { WatchStatusRow } from '../WatchStatusRow';
import { SetupActions } from './SetupActions';
import { SETUP_GUIDES } from './setupGuides';
import { SetupRequirements } from './SetupRequirements';
import { SetupStepRow } from './SetupStepRow';

function SetupGuide({ family }: { family: WatchFamily }): ReactNode {
  const watches = useWatchEntries().filter((watch) => watch.family === family);
  return (
    <>
      <ScreenContent hasFooter>
        <TransportIssueBanners families={[family]} />
        {watches.length > 0 && (
          <Group>
            {watches.map((watch) => (
              <WatchStatusRow key={watch.id} watch={watch} />
            ))}
          </Group>
        )}
        {SETUP_GUIDES[family].steps.map((step, index) => (
          <SetupStepRow key={step.textKey} step={step} index={index} />
        ))}
        <SetupRequirements family={family} />
      </ScreenContent>
      <SetupActions family={family} watches={watches} />
    </>
  );
}

function IphoneRequiredNotice(): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  return (
    <ScreenContent>
      <EmptyState
        picture={<DeviceIllustration device="phoneMaker" icon={Unlink} height={156} />}
        title={t('needsIphone.title')}
        message={t('needsIphone.message')}
      >
        <Button label={t('common:done')} onPress={closeScreen} />
      </EmptyState>
    </ScreenContent>
  );
}

export function SetupGuideScreen(): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { transports } = useRuntime();
  const navigation = useNavigation();
  const [isFirstInModal] = useState(() => navigation.getState()?.index === 0);
  const family = watchFamilySchema.safeParse(useLocalSearchParams().family).data;
  if (!family) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader
        title={t('guideTitle', { family: t(`common:families.${family}`) })}
        dismissKind={isFirstInModal ? 'close' : 'back'}
      />
      {transports[family] ? <SetupGuide family={family} /> : <IphoneRequiredNotice />}
    </Screen>
  );
}
