import { PAIRING_DISCOVERY_ID } from '@reader/protocol';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement, type ComponentType } from 'react';
import { watchPlatform } from '../../test/fakes/wear-os/fakeWatchPlatform';
import './index';

// jest-expo mocks the native side of the other Expo modules.
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('./modules/watch-platform', () =>
  jest.requireActual<object>('../../test/fakes/wear-os/fakeWatchPlatform'),
);

async function launchApp() {
  const rootComponent = jest.mocked(registerRootComponent).mock.lastCall?.[0] as ComponentType;
  await renderAsync(createElement(rootComponent));
}

it('boots to the empty bookshelf', async () => {
  await launchApp();

  expect(screen.getByText('No books yet')).toBeOnTheScreen();
});

it('advertises through the native module when the wearer starts pairing', async () => {
  await launchApp();

  await userEvent.press(screen.getByRole('button', { name: 'Pair phone' }));

  expect(watchPlatform.startAdvertising).toHaveBeenCalledWith(PAIRING_DISCOVERY_ID, true);
});
