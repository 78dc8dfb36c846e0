import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/RuntimeContext';
import { IconButton } from './buttons';
import { MessageScreen } from './MessageScreen';

interface ConfirmScreenProps {
  title: string;
  body: string;
  confirmLabel: string;
  confirmIcon: LucideIcon;
  /** The screen closes when it succeeds, and stays with an error message when it fails. */
  onConfirm: () => Promise<void> | void;
}

export function ConfirmScreen(props: ConfirmScreenProps): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator, showToast } = useRuntime();
  const [isPending, setIsPending] = useState(false);

  async function confirmAction(): Promise<void> {
    const route = navigator.getRoute();
    setIsPending(true);
    try {
      await props.onConfirm();
      if (navigator.getRoute() === route) navigator.popRoute();
    } catch {
      showToast('actionFailed');
      setIsPending(false);
    }
  }

  return (
    <MessageScreen title={props.title} body={props.body} bodyLineCount={3}>
      <IconButton label={t('cancel')} icon={X} onPress={() => navigator.popRoute()} />
      <IconButton
        label={props.confirmLabel}
        icon={props.confirmIcon}
        tone="destructive"
        isDisabled={isPending}
        onPress={() => void confirmAction()}
      />
    </MessageScreen>
  );
}
