import type { Encoding } from '@reader/book';
import { createStore } from 'zustand/vanilla';
import {
  type ImportDependencies,
  importDocument,
  type ImportOutcome,
  type ImportRequest,
} from './importDocument';
import { type DocumentProgress, getDocumentProgress } from './importProgress';

type ImportState = { status: 'waiting' } | { status: 'importing' } | ImportOutcome;

export interface ImportJob {
  id: number;
  request: ImportRequest;
  state: ImportState;
}

const INITIAL_PROGRESS = getDocumentProgress('detectEncoding', 0);

export function isJobPending({ state }: ImportJob): boolean {
  return state.status === 'waiting' || state.status === 'importing';
}

/** The files on the Import screen. One is imported at a time, which bounds the memory use. */
export class ImportQueue {
  readonly state = createStore<{ jobs: ImportJob[] }>(() => ({ jobs: [] }));
  /** The progress of the job that is importing. */
  readonly progress = createStore<DocumentProgress>(() => INITIAL_PROGRESS);

  private nextJobId = 1;
  /** Null while no job is importing. */
  private abortController: AbortController | null = null;

  constructor(private readonly dependencies: ImportDependencies) {}

  addRequests(requests: readonly ImportRequest[]): void {
    const newJobs = requests.map((request): ImportJob => ({
      id: this.nextJobId++,
      request,
      state: { status: 'waiting' },
    }));
    this.state.setState(({ jobs }) => ({ jobs: [...jobs, ...newJobs] }));
    void this.runNextJob();
  }

  retryJob({ id, request }: ImportJob, encoding: Encoding | undefined = request.encoding): void {
    this.updateJob(id, { request: { ...request, encoding }, state: { status: 'waiting' } });
    void this.runNextJob();
  }

  cancelPendingJobs(): void {
    for (const { id, state } of this.state.getState().jobs) {
      if (state.status === 'waiting') this.updateJob(id, { state: { status: 'cancelled' } });
    }
    this.abortController?.abort();
  }

  /** Cancels and removes every job, and deletes the temporary copies that a retry needed. */
  clearJobs(): void {
    this.abortController?.abort();
    for (const { request } of this.state.getState().jobs) {
      request.sourceDocument.deleteTemporaryCopy?.();
    }
    this.state.setState({ jobs: [] });
  }

  private async runNextJob(): Promise<void> {
    const job = this.state.getState().jobs.find(({ state }) => state.status === 'waiting');
    if (!job || this.abortController) return;

    this.abortController = new AbortController();
    this.updateJob(job.id, { state: { status: 'importing' } });
    const outcome = await importDocument(job.request, this.dependencies, {
      signal: this.abortController.signal,
      onProgress: (progress) => this.progress.setState(progress),
    });
    this.updateJob(job.id, { state: outcome });
    this.progress.setState(INITIAL_PROGRESS);
    this.abortController = null;
    // A small file finishes without yielding, so the timer lets the UI run between files.
    setTimeout(() => void this.runNextJob(), 0);
  }

  private updateJob(jobId: number, fields: Partial<ImportJob>): void {
    this.state.setState(({ jobs }) => ({
      jobs: jobs.map((job) => (job.id === jobId ? { ...job, ...fields } : job)),
    }));
  }
}
