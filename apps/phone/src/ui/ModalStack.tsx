import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The layout of a modal that pushes screens of its own. */
export function ModalStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
