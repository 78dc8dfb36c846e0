import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { router } from 'expo-router';
import { createDocument } from '../../../../../test/fakes/documents/createFakeDocumentSource';
import { advanceTime } from '../../../../../test/support/renderPhoneApp';
import { renderSendFlow } from '../../../../../test/support/renderSendFlow';

const POEM = createDocument('Poem.txt', 'Snow fell.');

it.each([
  ['/settings', 'Reading options'],
  ['/settings', 'See plans or restore'],
  ['/settings', 'Garmin'],
  ['/watches', 'Add watch'],
  ['/watches', 'Forerunner 265'],
])('opens one screen from %s for a double tap on %s', async (initialUrl, name) => {
  const { view } = await renderSendFlow({ initialUrl });
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);

  await act(async () => router.back());

  expect(view.getPathname()).toBe(initialUrl);
});

it('keeps Book Detail when the Watch Picker is dismissed while a Send starts', async () => {
  const app = await renderSendFlow();
  jest.spyOn(app.runtime.transferQueue, 'enqueueTransfer').mockImplementation(async () => {
    await delay(1_000);
    return { status: 'queued', transferId: 't1' };
  });
  await app.openPicker();
  await app.sendTo('Apple Watch');

  await act(async () => router.back());
  await advanceTime(1_000);

  expect(app.view.getPathname()).toBe(`/books/${app.book.id}`);
});

it('closes the modal over which a shared file was imported', async () => {
  const app = await renderSendFlow({ initialUrl: '/settings' });
  await app.pressButton('Privacy statement');
  act(() => app.phone.services.documentSource.shareDocuments([POEM]));
  await screen.findByRole('button', { name: 'Rename Poem' }, { timeout: 3_000 });

  await app.pressButton('Back');

  expect(app.view.getPathname()).toBe('/settings');
});

it('keeps a screen that a notification opens during an import', async () => {
  const app = await renderSendFlow();
  act(() => app.phone.services.documentSource.shareDocuments([POEM]));
  await screen.findByText('Added to your library');

  await act(async () => router.navigate('/transfers/t1'));
  await advanceTime(1_000);

  expect(app.view.getPathname()).toBe('/transfers/t1');
});
