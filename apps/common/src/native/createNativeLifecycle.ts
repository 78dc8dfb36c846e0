import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../services/AppLifecycle';

export function createNativeLifecycle(): AppLifecycle {
  const lifecycle = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    // iOS also reports `inactive`, for example under a system sheet, which changes nothing here.
    if (isForeground !== lifecycle.getState().isForeground) lifecycle.setState({ isForeground });
  });
  return lifecycle;
}
