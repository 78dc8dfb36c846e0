import './hermesGlobals';
import './mockNativeLibraries';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { getMockContext as mockGetRouteContext } from 'expo-router/testing-library';
import { type ComponentType, createElement } from 'react';
import '../../apps/phone/index';
import { disk } from './expoFileSystemMock';

// Jest has no `require.context`. This context reads the same route files.
jest.mock('../../apps/phone/src/routeContext', () => ({
  routeContext: mockGetRouteContext('./apps/phone/src/app'),
}));

/** "第一章 开学\n第二节课迟到了。\n第二章 放学\n天黑了。\n" */
const GBK_HEX =
  'b5dad2bbd5c220bfaad1a70ab5dab6febddabfceb3d9b5bdc1cba1a30ab5dab6fed5c220b7c5d1a70accecbadac1cba1a30a';

async function importGbkBook() {
  const uri = 'file:///downloads/novel.txt';
  const bytes = Uint8Array.from(GBK_HEX.match(/../g) ?? [], (digits) => parseInt(digits, 16));
  disk.files.set(uri, bytes);
  const assets = [{ uri, name: 'novel.txt', size: bytes.length, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await userEvent.press(await screen.findByRole('button', { name: 'Import your first book' }));
}

it('boots and imports a GBK book with the globals of Hermes', async () => {
  jest.useFakeTimers();
  const rootComponent = jest.mocked(registerRootComponent).mock.lastCall?.[0] as ComponentType;
  await renderAsync(createElement(rootComponent));

  await importGbkBook();

  expect(await screen.findByText('第二章 放学', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
