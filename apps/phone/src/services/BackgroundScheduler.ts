export interface BackgroundScheduler {
  /** While enabled, the system occasionally wakes the app to resume unfinished transfers. */
  setResumeTaskEnabled(isEnabled: boolean): Promise<void>;
}
