import { delay } from 'es-toolkit';
import { AppState } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import type { TransferNotice } from '../../services/TransferNotifier';
import { createAndroidNotifier } from './createAndroidNotifier';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual<object>('react-native-notify-kit/jest-mock'),
);
jest.mock('expo', () => ({ requireNativeModule: () => mockWakeLock }));
jest.useFakeTimers({ advanceTimers: true });
const library = jest.mocked(notifee);
const mockWakeLock = { setHeld: jest.fn() };

const notice: TransferNotice = {
  transferId: 't1',
  bookId: 'b1',
  family: 'fitness',
  state: 'sending',
  fraction: 0.42,
  bookTitle: 'Candide',
  watchName: 'Forerunner 265',
  statusText: 'Sending chapter 3 of 5',
  staleText: '',
  cancelLabel: 'Cancel',
  channelName: 'Sending',
};

function getLastNotification() {
  return library.displayNotification.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  AppState.currentState = 'active';
});

it('shows the progress in a foreground service', async () => {
  await createAndroidNotifier().showNotice(notice);

  expect(getLastNotification()?.android).toMatchObject({
    asForegroundService: true,
    progress: { max: 100, current: 42 },
  });
});

it('does not start the service from the background', async () => {
  AppState.currentState = 'background';

  await createAndroidNotifier().showNotice(notice);

  expect(getLastNotification()?.android?.asForegroundService).toBe(false);
});

it('starts the service for a waiting transfer when the user opens the app', async () => {
  AppState.currentState = 'background';
  await createAndroidNotifier().showNotice({ ...notice, state: 'queued' });

  AppState.currentState = 'active';
  jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('active');
  await delay(0);

  expect(getLastNotification()?.android?.asForegroundService).toBe(true);
});

it('offers no Cancel button without the service', async () => {
  AppState.currentState = 'background';

  await createAndroidNotifier().showNotice(notice);

  expect(getLastNotification()?.android?.actions).toEqual([]);
});

it.each([
  ['queued', false],
  ['sending', true],
  ['awaitingConfirm', true],
] as const)('sets the wake lock of a transfer in state %s to %s', async (state, isHeld) => {
  await createAndroidNotifier().showNotice({ ...notice, state });

  expect(mockWakeLock.setHeld).toHaveBeenLastCalledWith(isHeld);
});

it('releases the wake lock when the last transfer ends', async () => {
  const notifier = createAndroidNotifier();
  await notifier.showNotice(notice);

  await notifier.endNotice({ ...notice, state: 'saved' });

  expect(mockWakeLock.setHeld).toHaveBeenLastCalledWith(false);
});

it('does not wait for the answer to the permission request', async () => {
  library.requestPermission.mockReturnValueOnce(new Promise(jest.fn()));

  await expect(createAndroidNotifier().showNotice(notice)).resolves.toBeUndefined();
});

it('escapes markup in a book title', async () => {
  await createAndroidNotifier().showNotice({ ...notice, bookTitle: '<b>War & Peace' });

  expect(getLastNotification()?.title).toBe('&lt;b&gt;War &amp; Peace');
});

it('stops the service when the last transfer ends', async () => {
  const notifier = createAndroidNotifier();
  await notifier.showNotice(notice);

  await notifier.endNotice({ ...notice, state: 'failed' });

  expect(library.stopForegroundService.mock.calls).toHaveLength(1);
});

it('ends a service task that starts after its transfer has ended', async () => {
  const notifier = createAndroidNotifier();
  await notifier.showNotice(notice);
  await notifier.endNotice({ ...notice, state: 'failed' });

  const serviceTask = library.registerForegroundService.mock.lastCall?.[0]({});

  await expect(serviceTask).resolves.toBeUndefined();
});

it('shows the remaining transfer when one of two ends', async () => {
  const notifier = createAndroidNotifier();
  await notifier.showNotice(notice);
  await notifier.showNotice({ ...notice, transferId: 't2', bookTitle: 'Hamlet' });

  await notifier.endNotice({ ...notice, state: 'saved' });

  expect(getLastNotification()?.title).toBe('Hamlet');
});

it('reports a press of Cancel in the background', async () => {
  const notifier = createAndroidNotifier();
  const cancelListener = jest.fn();
  notifier.addCancelListener(cancelListener);
  await notifier.showNotice(notice);

  await library.onBackgroundEvent.mock.lastCall?.[0]({
    type: EventType.ACTION_PRESS,
    detail: { notification: getLastNotification(), pressAction: { id: 'cancel' } },
  });

  expect(cancelListener).toHaveBeenCalledWith('t1');
});

it.each([
  ['queued', 1],
  ['sending', 0],
] as const)('after 15 minutes of %s, stops the service %d times', async (state, stopCount) => {
  await createAndroidNotifier().showNotice({ ...notice, state });

  await jest.advanceTimersByTimeAsync(15 * 60_000);

  expect(library.stopForegroundService.mock.calls).toHaveLength(stopCount);
});
