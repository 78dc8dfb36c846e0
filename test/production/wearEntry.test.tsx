import './hermesGlobals';
import './mockNativeLibraries';
import { nativeFileStore } from '@reader/common/src/native/nativeFileStore';
import { PAIRING_DISCOVERY_ID } from '@reader/protocol';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { type ComponentType, createElement } from 'react';
import '../../apps/wear-os/index';
import { watchPlatform } from '../fakes/wear-os/fakeWatchPlatform';
import { loadFixture } from '../stored-formats/loadFixture';
import { disk } from './expoFileSystemMock';

jest.mock('@reader/wear-os/modules/watch-platform', () =>
  jest.requireActual<object>('../fakes/wear-os/fakeWatchPlatform'),
);

jest.useFakeTimers();

beforeEach(() => disk.files.clear());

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

it('opens a stored book at its reading position with the globals of Hermes', async () => {
  for (const [path, bytes] of loadFixture('wear-library-v1').files) {
    await nativeFileStore.writeFile(path, bytes);
  }
  await launchApp();

  await userEvent.press(await screen.findByRole('button', { name: /Test Book/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Got it' }));

  expect(await screen.findByTestId('page-line')).toHaveTextContent('D');
});
