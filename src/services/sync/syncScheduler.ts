import type { LifecycleAdapters, Unsubscribe } from '../adapters';
import type { Logbook } from '../logbook/logbook';
import { isPending } from './pendingChanges';

// Both delays keep sync work out of the frames that follow a launch or a save.
const LAUNCH_DELAY_MS = 1000;
const CHANGE_DELAY_MS = 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Decides when an automatic sync starts. It holds a single timer, and only while started. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStarted = false;
  private isThrottled = false;

  constructor(private readonly startSync: () => void) {}

  start(logbook: Logbook, lifecycle: LifecycleAdapters): Unsubscribe {
    const subscriptions = [
      lifecycle.subscribeToForeground(() => this.scheduleSync(0)),
      lifecycle.subscribeToReconnect(() => this.scheduleSync(0)),
      logbook.subscribeToCommits((records) => {
        if (records.some(isPending)) this.scheduleSync(CHANGE_DELAY_MS);
      }),
    ];
    this.isStarted = true;
    this.isThrottled = false;
    this.scheduleSync(LAUNCH_DELAY_MS);
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** A new trigger shortens the exponential backoff, but never the server's `retryAfterMs`. */
  scheduleRetry(retryAfterMs: number): void {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.isThrottled = false;
    this.scheduleSync(Math.max(backoffMs, retryAfterMs));
    this.isThrottled = retryAfterMs > 0;
  }

  resetBackoff(): void {
    this.failureCount = 0;
    this.isThrottled = false;
  }

  private scheduleSync(delayMs: number): void {
    if (!this.isStarted || this.isThrottled) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.isThrottled = false;
      this.startSync();
    }, delayMs);
  }
}
