import type { ChangeSocket } from './changeSocket';
import type { SyncResult } from './SyncEngine';

/** Bounds the delay of a change whose socket signal was lost. */
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that devices do not return to a restarted server at once. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Decides when to sync while the app runs: on a socket signal, after a failure, and each minute. */
export class SyncScheduler {
  private socket: ChangeSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly runCycle: () => Promise<SyncResult>,
    private readonly openSocket: (onSignal: () => void) => ChangeSocket,
  ) {}

  start(): void {
    if (this.socket) return;
    this.socket = this.openSocket(() => void this.synchronize());
    void this.synchronize();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
  }

  /** Syncs now, and schedules the next cycle unless the scheduler is stopped. */
  async synchronize(): Promise<SyncResult> {
    const result = await this.runCycle();
    if (!this.socket) return result;
    if (!result.pullError) this.socket.ensureConnected();
    this.failureCount = result.pushError || result.pullError ? this.failureCount + 1 : 0;
    const delay = this.failureCount > 0 ? getRetryDelay(this.failureCount) : POLL_INTERVAL_MS;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.synchronize(), delay);
    return result;
  }
}
