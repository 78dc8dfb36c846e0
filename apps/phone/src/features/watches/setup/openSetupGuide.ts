import type { WatchFamily } from '@reader/protocol';
import { router } from 'expo-router';

export function openSetupGuide(family: WatchFamily): void {
  router.navigate(`/watches/add/${family}`);
}
