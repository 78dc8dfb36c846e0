import { AppState } from 'react-native';
import { createNotice } from '../../../../../test/fakes/apple-watch/createNotice';
import { createActivityProps } from './activityProps';
import { createLiveActivityNotifier } from './createLiveActivityNotifier';

const mockActivity = { update: jest.fn(), end: jest.fn() };
const mockFactory = { start: jest.fn(() => mockActivity), getInstances: () => [mockActivity] };
jest.mock('./transferActivity', () => ({ transferActivity: mockFactory }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `ebookreader://${path}` }));
jest.useFakeTimers({ now: 0 });

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it("starts an activity that links to the transfer's screen", async () => {
  const notice = createNotice({ transferId: 't1' });

  await createLiveActivityNotifier().showNotice(notice);

  expect(mockFactory.start).toHaveBeenCalledWith(
    createActivityProps(notice),
    'ebookreader://transfers/t1',
    new Date(60_000),
  );
});

it('updates the same activity on later notices', async () => {
  const notifier = createLiveActivityNotifier();
  await notifier.showNotice(createNotice({ fraction: 0 }));

  await notifier.showNotice(createNotice({ fraction: 0.25 }));

  expect(mockFactory.start).toHaveBeenCalledTimes(1);
  expect(mockActivity.update).toHaveBeenCalledWith(
    expect.objectContaining({ percentText: '25%' }),
    new Date(60_000),
  );
});

it('starts no activity in the background', async () => {
  AppState.currentState = 'background';

  await createLiveActivityNotifier().showNotice(createNotice());

  expect(mockFactory.start).not.toHaveBeenCalled();
});

it.each([
  ['saved', { after: new Date(60_000) }],
  ['failed', 'default'],
  ['cancelled', 'immediate'],
] as const)('ends a %s transfer with the dismissal policy %j', async (state, policy) => {
  const notifier = createLiveActivityNotifier();
  await notifier.showNotice(createNotice());
  const finalNotice = createNotice({ state });

  await notifier.endNotice(finalNotice);

  expect(mockActivity.end).toHaveBeenCalledWith(policy, createActivityProps(finalNotice));
});

it('removes the failure from the lock screen on Retry', async () => {
  const notifier = createLiveActivityNotifier();
  await notifier.showNotice(createNotice());
  await notifier.endNotice(createNotice({ state: 'failed' }));

  await notifier.showNotice(createNotice({ state: 'queued' }));

  expect(mockActivity.end).toHaveBeenLastCalledWith('immediate');
});

it('removes the failure from the lock screen on a late confirmation', async () => {
  const notifier = createLiveActivityNotifier();
  await notifier.showNotice(createNotice());
  await notifier.endNotice(createNotice({ state: 'failed' }));

  await notifier.endNotice(createNotice({ state: 'saved' }));

  expect(mockActivity.end).toHaveBeenLastCalledWith('immediate');
});

it('ends the activities of an earlier process', async () => {
  await createLiveActivityNotifier().endOrphanedNotices();

  expect(mockActivity.end).toHaveBeenCalledWith('immediate');
});
