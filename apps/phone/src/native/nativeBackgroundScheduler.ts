import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../services/BackgroundScheduler';

const TASK_NAME = 'resume-transfers';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope: the system can start the task without rendering the app. */
export function defineResumeTask(resumeTransfers: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await resumeTransfers();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const nativeBackgroundScheduler: BackgroundScheduler = {
  setResumeTaskEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
