import { AppState } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import type { TransferNotice } from '../services/TransferNotifier';
import { createAndroidNotifier } from './createAndroidNotifier';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual<object>('react-native-notify-kit/jest-mock'),
);
const library = jest.mocked(notifee);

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
