import { AppProviders } from '@reader/phone/src/features/shell/AppProviders';
import { getPhoneRuntime } from '@reader/phone/src/features/shell/getPhoneRuntime';
import { openWatchReceiver } from '@reader/protocol';
import { startPhoneConnection } from '@reader/wear-os/src/connection/startPhoneConnection';
import { act, userEvent } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import {
  createFakeDevices,
  type FakeDevices,
  type FakeDevicesOptions,
} from '../fakes/createFakeDevices';
import { createParsedBook } from './generateBook';

const ROUTES_DIRECTORY = './apps/phone/src/app';

// Loading the routes now keeps their compilation out of the first test's timeout.
const loadRoute = getMockContext(ROUTES_DIRECTORY);
for (const routePath of loadRoute.keys()) loadRoute(routePath);

/** Advances the fake clock and renders the resulting updates. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function renderRoutes({ phone }: FakeDevices, initialUrl = '/') {
  return renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders services={phone.services}>{children}</AppProviders>
    ),
  });
}

/** Renders the real app on fake devices and fake timers. The watches run without their screens. */
export async function renderPhoneApp(options: FakeDevicesOptions & { initialUrl?: string } = {}) {
  jest.useFakeTimers();
  const devices = await createFakeDevices(options);
  const wearServices = devices.watches.openPlatform.services;
  const wearReceiver = await openWatchReceiver(wearServices);
  const wearConnection = await startPhoneConnection(wearServices, wearReceiver);

  const view = renderRoutes(devices, options.initialUrl);
  await advanceTime(1_000);
  const { services } = devices.phone;
  const runtime = await getPhoneRuntime(services);

  return {
    ...devices,
    view,
    runtime,
    wearReceiver,
    wearConnection,
    user: userEvent.setup(),

    /** Adds a book without the importer. The first line of each text is its chapter's title. */
    addBook: (chapterTexts: string[], title = 'Test Book') => {
      const source = { fileName: `${title}.txt`, bytes: new Uint8Array(1), hash: title };
      return act(() =>
        runtime.bookRepository.addBook(createParsedBook(chapterTexts, title), source),
      );
    },

    answerDialog: async (isConfirmed: boolean) => {
      const { dialog } = services.dialogs.state.getState();
      if (!dialog) throw new Error('No dialog is open');
      await act(async () => dialog.answerDialog(isConfirmed));
    },
  };
}
