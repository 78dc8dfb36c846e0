import { noop } from 'es-toolkit';
import { createURL } from 'expo-linking';
import type { LiveActivity, LiveActivityDismissalPolicy } from 'expo-widgets';
import { AppState } from 'react-native';
import type { TransferNotice, TransferNotifier } from '../../services/TransferNotifier';
import { type ActivityProps, createActivityProps } from './activityProps';
import type * as ActivityModule from './transferActivity';

/** A suspended app sends no update, so the system must mark the content as stale by itself. */
const STALE_DELAY_MS = 60_000;
const SAVED_DISMISSAL_DELAY_MS = 60_000;

function getStaleDate(): Date {
  return new Date(Date.now() + STALE_DELAY_MS);
}

/** A failure stays on the lock screen until Retry, a late `saved` or its dismissal. */
function getDismissalPolicy({ state }: TransferNotice): LiveActivityDismissalPolicy {
  if (state === 'saved') return { after: new Date(Date.now() + SAVED_DISMISSAL_DELAY_MS) };
  return state === 'failed' ? 'default' : 'immediate';
}

export function createLiveActivityNotifier(): TransferNotifier {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Android must not load SwiftUI views.
  const { transferActivity } = require('./transferActivity') as typeof ActivityModule;
  const activities = new Map<string, LiveActivity<ActivityProps>>();
  const failedActivities = new Map<string, LiveActivity<ActivityProps>>();

  async function dismissFailure(transferId: string): Promise<void> {
    const activity = failedActivities.get(transferId);
    failedActivities.delete(transferId);
    await activity?.end('immediate');
  }

  return {
    async showNotice(notice) {
      const { transferId } = notice;
      const props = createActivityProps(notice);
      const activity = activities.get(transferId);
      if (activity) {
        await activity.update(props, getStaleDate());
      } else if (AppState.currentState !== 'background') {
        // ActivityKit starts an activity only in the foreground.
        const url = createURL(`transfers/${transferId}`);
        activities.set(transferId, transferActivity.start(props, url, getStaleDate()));
        await dismissFailure(transferId);
      }
    },

    async endNotice(notice) {
      const activity = activities.get(notice.transferId);
      if (!activity) return dismissFailure(notice.transferId);
      activities.delete(notice.transferId);
      if (notice.state === 'failed') failedActivities.set(notice.transferId, activity);
      await activity.end(getDismissalPolicy(notice), createActivityProps(notice));
    },

    async endOrphanedNotices() {
      for (const activity of transferActivity.getInstances()) await activity.end('immediate');
    },

    // The activity has no button: a tap opens the transfer's screen, which offers Cancel.
    addCancelListener: () => noop,
  };
}
