import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import type { Watch } from '../../../storage/rows/watch';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { useRuntime } from '../../shell/RuntimeContext';

export function ForgetWatchButton({ watch }: { watch: Watch }): ReactNode {
  const { t } = useTranslation(['watches', 'common']);
  const { dialogs } = useServices();
  const { watchRegistry } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmAndForget(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('forget.title', { name: watch.name }),
      message: t('forget.message'),
      confirmLabel: t('forget.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await watchRegistry.forgetWatch(watch.id);
      router.dismissTo('/watches');
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      {hasFailed && <Banner message={t('forget.failed')} />}
      <Button
        variant="destructive"
        label={t('forget.action')}
        onPress={() => void confirmAndForget()}
      />
    </>
  );
}
