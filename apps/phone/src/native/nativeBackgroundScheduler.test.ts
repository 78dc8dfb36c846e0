import { asyncNoop, noop } from 'es-toolkit';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { defineResumeTask, nativeBackgroundScheduler } from './nativeBackgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function runResumeTask(resumeTransfers: () => Promise<void>) {
  defineResumeTask(resumeTransfers);
  const executeTask = jest.mocked(defineTask).mock.lastCall?.[1] as () => Promise<unknown>;
  return executeTask();
}

it('reports success when the transfers have run', async () => {
  expect(await runResumeTask(asyncNoop)).toBe(BackgroundTaskResult.Success);
});

it('reports failure when resuming throws', async () => {
  jest.spyOn(console, 'warn').mockImplementation(noop);

  const result = await runResumeTask(() => Promise.reject(new Error('Unreadable database')));

  expect(result).toBe(BackgroundTaskResult.Failed);
});

it("registers the task with Android's shortest interval", async () => {
  await nativeBackgroundScheduler.setResumeTaskEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith('resume-transfers', { minimumInterval: 15 });
});

it('unregisters a disabled task', async () => {
  await nativeBackgroundScheduler.setResumeTaskEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith('resume-transfers');
});
