import { Mutex } from 'async-mutex';

import type { ApiClient } from '../api/apiClient';
import { captureApiError, type ApiError } from '../api/ApiError';
import { pullChanges } from './pullChanges';
import { pushEdits } from './pushEdits';
import type { Replica } from './Replica';

/** The errors of one push and pull; null for a step that succeeded. */
export interface SyncResult {
  pushError: ApiError | null;
  pullError: ApiError | null;
}

/** Exchanges changes between a Replica and the server, one cycle at a time. */
export class SyncEngine {
  private readonly mutex = new Mutex();
  private waitingCycle: Promise<SyncResult> | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
  ) {}

  /** Resolves after a cycle that began after this call. Calls during one cycle share the next. */
  synchronize(): Promise<SyncResult> {
    this.waitingCycle ??= this.mutex.runExclusive(() => {
      this.waitingCycle = null;
      return this.runCycle();
    });
    return this.waitingCycle;
  }

  private async runCycle(): Promise<SyncResult> {
    const { api, replica } = this;
    const pushError = await captureApiError(pushEdits(api, replica));
    if (replica.isClosed) return { pushError, pullError: null };
    replica.store.setState({ isQueueStalled: pushError !== null });
    // An edit that keeps failing must not delay incoming changes, so the pull runs regardless.
    const pullError = await captureApiError(pullChanges(api, replica));
    if (pullError && !replica.isClosed) replica.store.setState({ syncError: pullError });
    return { pushError, pullError };
  }
}
