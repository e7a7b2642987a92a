import { createStore } from 'zustand/vanilla';
import type { Reading } from '../../src/domain/reading';
import type { Unsubscribe } from '../../src/services/adapters';
import type { WatchContext } from '../../src/services/watch/watchContext';
import type { InboxMessage, WatchLink } from '../../src/services/watch/watchLink';
import { WATCH_PROTOCOL_VERSION, type WatchMessage } from '../../src/services/watch/watchMessage';

type WatchEntry = Pick<Reading, 'id' | 'valueMgdl' | 'timing' | 'takenAt'>;

interface FakeWatchState {
  isReachable: boolean;
  /** The last context that reached the watch, or null before the first one. */
  context: WatchContext | null;
  /** Entries that the phone has not acknowledged, oldest first. */
  outbox: readonly WatchEntry[];
}

function serializeEntry({ id, valueMgdl, timing, takenAt }: WatchEntry): string {
  const version = WATCH_PROTOCOL_VERSION;
  const message: WatchMessage = { version, id, value: valueMgdl, unit: 'mgdl', timing, takenAt };
  return JSON.stringify(message);
}

/** An in-memory watch, transfer queue and native inbox. It outlives a simulated app restart. */
export class FakeWatch implements WatchLink {
  readonly store = createStore<FakeWatchState>(() => ({
    isReachable: true,
    context: null,
    outbox: [],
  }));

  private readonly inbox = new Map<string, InboxMessage>();
  private readonly deliveredPayloads = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private queuedContext: WatchContext | undefined;

  /** `getPhoneNowMs` timestamps arrivals, so it must be the clock that the app uses. */
  constructor(private readonly getPhoneNowMs: () => number = () => Date.now()) {}

  setReachable(isReachable: boolean): void {
    this.store.setState({ isReachable });
    this.transferContext();
    this.transferOutbox();
  }

  log(entry: WatchEntry): void {
    this.store.setState(({ outbox }) => ({ outbox: [...outbox, entry] }));
    this.transferOutbox();
  }

  /** Repeats every earlier delivery, acknowledged or not, whatever the reachability. */
  redeliverMessages(): void {
    this.deliveredPayloads.forEach((json) => this.deliverMessage(json));
  }

  /** Puts `json` in the phone's inbox. Like the native inbox, it keeps one copy of a payload. */
  deliverMessage(json: string): void {
    this.deliveredPayloads.add(json);
    if (!this.inbox.has(json)) {
      this.inbox.set(json, { key: json, json, receivedAtMs: this.getPhoneNowMs() });
    }
    this.listeners.forEach((listener) => listener());
  }

  async listMessages(): Promise<InboxMessage[]> {
    return Array.from(this.inbox.values());
  }

  async removeMessage(key: string): Promise<void> {
    this.inbox.delete(key);
  }

  async updateContext(json: string): Promise<void> {
    this.queuedContext = JSON.parse(json);
    this.transferContext();
  }

  subscribeToMessages(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private transferOutbox(): void {
    const { isReachable, outbox } = this.store.getState();
    if (isReachable) outbox.forEach((entry) => this.deliverMessage(serializeEntry(entry)));
  }

  private transferContext(): void {
    const { isReachable, outbox } = this.store.getState();
    const context = this.queuedContext;
    if (!isReachable || !context) return;
    this.queuedContext = undefined;
    this.store.setState({
      context,
      outbox: outbox.filter(({ id }) => !context.acknowledgedIds.includes(id)),
    });
  }
}
