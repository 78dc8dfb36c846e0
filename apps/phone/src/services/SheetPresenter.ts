import type { NativeStackNavigationOptions } from 'expo-router';
import type { ComponentType, PropsWithChildren } from 'react';

/** How a route appears as a bottom sheet that fits its content. */
export interface SheetPresenter {
  screenOptions: NativeStackNavigationOptions;
  /** Wraps the content of each sheet route. */
  Container: ComponentType<PropsWithChildren>;
}
