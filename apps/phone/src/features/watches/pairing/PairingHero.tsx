import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PairingState } from '../../../transports/wear-os/WearOsTransport';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { Hero } from '../../../ui/Hero';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useIsShortScreen } from '../../../ui/useIsShortScreen';

const SHORT_LAYOUT = { height: 112, paddingTop: 0 };
const REGULAR_LAYOUT = { height: 208, paddingTop: 72 };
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
  const { height, paddingTop } = useIsShortScreen() ? SHORT_LAYOUT : REGULAR_LAYOUT;
  const textKey = getTextKey(state);
  const watchName = 'watchName' in state ? state.watchName : '';
  const title = t(`${textKey}.title`);
  useAnnouncement(title);
  return (
    <View style={{ paddingTop }}>
      <Hero
        picture={
          <DeviceIllustration
            device="openPlatform"
            icon={ICONS_BY_TEXT_KEY[textKey]}
            height={height}
          />
        }
        title={title}
        message={t(`${textKey}.message`, { watchName })}
      />
    </View>
  );
}
