import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PairingState } from '../../../transports/wear-os/WearOsTransport';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { Hero } from '../../../ui/Hero';
import { useIsShortScreen } from '../../../ui/useIsShortScreen';

const ICONS_BY_TEXT_KEY = {
  scanning: Search,
  found: Link,
  connecting: Link,
  comparing: ShieldCheck,
  awaitingWatch: ShieldCheck,
  paired: Check,
  rejected: Unlink,
  timeout: Unlink,
  connectionLost: Unlink,
};

function getTextKey(state: PairingState): keyof typeof ICONS_BY_TEXT_KEY {
  if (state.step === 'failed') return state.reason;
  if (state.step === 'scanning' && state.candidates.length > 0) return 'found';
  return state.step === 'idle' ? 'scanning' : state.step;
}

export function PairingHero({ state }: { state: PairingState }): ReactNode {
  const { t } = useTranslation('pairing');
  const height = useIsShortScreen() ? 112 : 196;
  const textKey = getTextKey(state);
  const watchName = 'watchName' in state ? state.watchName : '';
  return (
    <Hero
      picture={
        <DeviceIllustration
          device="openPlatform"
          icon={ICONS_BY_TEXT_KEY[textKey]}
          height={height}
        />
      }
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { watchName })}
    />
  );
}
