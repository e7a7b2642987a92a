import type { LifecycleAdapters, Unsubscribe } from '../adapters';
import type { Logbook } from '../logbook/logbook';
import { isPending } from './pendingChanges';

// These delays keep sync work out of the frames that follow a launch, a save or a navigation.
const LAUNCH_DELAY_MS = 1000;
const CHANGE_DELAY_MS = 1000;
const NAVIGATION_DELAY_MS = 300;
export const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 5000;

/** Decides when an automatic sync starts. It holds a single timer, and only while started. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStarted = false;
  private isThrottled = false;

  constructor(
    private readonly lifecycle: LifecycleAdapters,
    private readonly startSync: () => void,
  ) {}

  start(logbook: Logbook): Unsubscribe {
    const subscriptions = [
      this.lifecycle.subscribeToForeground(() => this.scheduleSync(0)),
      this.lifecycle.subscribeToReconnect(() => this.scheduleSync(0)),
      logbook.subscribeToCommits((records) => {
        if (records.some(isPending)) this.scheduleSync(CHANGE_DELAY_MS);
      }),
    ];
    const pollTimer = setInterval(() => {
      if (this.lifecycle.isInForeground()) this.scheduleSync(0);
    }, POLL_INTERVAL_MS);
    this.isStarted = true;
    this.isThrottled = false;
    this.scheduleSync(LAUNCH_DELAY_MS);
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      clearInterval(pollTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  scheduleAfterNavigation(): void {
    this.scheduleSync(NAVIGATION_DELAY_MS);
  }

  /** A new trigger shortens the exponential backoff, but never the server's `retryAfterMs`. */
  scheduleRetry(retryAfterMs: number): void {
    const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** this.failureCount;
    this.failureCount += 1;
    this.isThrottled = false;
    if (retryAfterMs > 0) {
      this.scheduleSync(Math.max(FIRST_RETRY_DELAY_MS, retryAfterMs));
      this.isThrottled = true;
    } else if (backoffMs < POLL_INTERVAL_MS) {
      this.scheduleSync(backoffMs);
    }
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
