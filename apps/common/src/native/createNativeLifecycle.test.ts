import { EventEmitter } from 'node:events';
import { AppState, type AppStateStatus } from 'react-native';
import { createNativeLifecycle } from './createNativeLifecycle';

jest.mock('react-native', () => ({ AppState: {} }));

function launchApp(currentState: AppStateStatus) {
  const appState = new EventEmitter();
  Object.assign(AppState, { currentState, addEventListener: appState.on.bind(appState) });
  return { appState, lifecycle: createNativeLifecycle() };
}

it('starts in the background when the system launches the app for a task', () => {
  expect(launchApp('background').lifecycle.getState()).toEqual({ isForeground: false });
});

it('reports the return to the foreground', () => {
  const { appState, lifecycle } = launchApp('background');

  appState.emit('change', 'active');

  expect(lifecycle.getState()).toEqual({ isForeground: true });
});

it('does not notify subscribers of the inactive state', () => {
  const { appState, lifecycle } = launchApp('active');
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  appState.emit('change', 'inactive');

  expect(listener).not.toHaveBeenCalled();
});
