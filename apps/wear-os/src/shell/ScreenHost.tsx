import { type ReactElement, useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime, useWakeLock } from '../runtime/RuntimeContext';
import { RouteScreen } from './RouteScreen';
import { SwipeToDismiss } from './SwipeToDismiss';
import { Toast } from './Toast';

export function ScreenHost(): ReactElement {
  const { services, navigator, receiver } = useRuntime();
  const { key, route } = useStore(navigator.state);
  useWakeLock(useStore(receiver.state, ({ incoming }) => incoming !== null));
  useEffect(
    () => services.input.addBackListener(() => navigator.popRoute()),
    [services, navigator],
  );

  const dismissScreen = useCallback(() => {
    if (!navigator.popRoute()) services.exitApp();
  }, [services, navigator]);

  return (
    <>
      <SwipeToDismiss key={key} onDismiss={dismissScreen}>
        <RouteScreen route={route} />
      </SwipeToDismiss>
      <Toast />
    </>
  );
}
