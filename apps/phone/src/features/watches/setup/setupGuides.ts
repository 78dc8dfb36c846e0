import type { WatchFamily } from '@reader/protocol';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { setup } from '../../../i18n/en/setup';
import type { DeviceKind } from '../../../ui/devices/deviceShapes';

export interface SetupStep {
  textKey: keyof typeof setup.steps;
  device: DeviceKind;
  icon: LucideIcon;
}

export type PermissionKey = keyof typeof setup.permissions;

interface SetupGuide {
  steps: SetupStep[];
  permissionKeys: Record<'ios' | 'android', PermissionKey[]>;
  modelKeys: (keyof typeof setup.models)[];
}

export const SETUP_GUIDES: Record<WatchFamily, SetupGuide> = {
  fitness: {
    steps: [
      { textKey: 'garminPair', device: 'phone', icon: Link },
      { textKey: 'garminInstall', device: 'fitness', icon: Download },
      { textKey: 'garminFind', device: 'phone', icon: Search },
    ],
    permissionKeys: { ios: ['bluetooth'], android: ['notifications'] },
    modelKeys: ['forerunner', 'outdoor', 'venu', 'specialist'],
  },
  phoneMaker: {
    steps: [
      { textKey: 'applePair', device: 'phoneMaker', icon: Link },
      { textKey: 'appleInstall', device: 'phone', icon: Download },
      { textKey: 'appleOpen', device: 'phoneMaker', icon: BookOpen },
    ],
    permissionKeys: { ios: ['liveActivities'], android: [] },
    modelKeys: ['apple'],
  },
  openPlatform: {
    steps: [
      { textKey: 'wearInstall', device: 'openPlatform', icon: Download },
      { textKey: 'wearOpen', device: 'openPlatform', icon: Link },
      { textKey: 'wearCompare', device: 'phone', icon: ShieldCheck },
    ],
    permissionKeys: {
      ios: ['bluetooth', 'localNetwork'],
      android: ['bluetooth', 'location', 'notifications'],
    },
    modelKeys: ['wear'],
  },
};
