import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';
import { Screen, ScreenContent } from './Screen';
import type { Tone } from './tones';

interface MessageScreenProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A whole screen that explains why there is no content and offers one action. */
export function MessageScreen({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
}: MessageScreenProps): ReactNode {
  const picture = <IconCircle icon={icon} tone={tone} size={96} />;
  return (
    <Screen>
      <ScreenContent>
        <EmptyState picture={picture} title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
