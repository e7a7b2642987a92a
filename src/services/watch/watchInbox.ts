import { Mutex } from 'async-mutex';
import type { LogRecord } from '../../domain/reading';
import type { Unsubscribe } from '../adapters';
import { addAcknowledgedIds } from './acknowledgedIds';
import { WatchContextPublisher } from './watchContextPublisher';
import type { WatchDependencies } from './watchDependencies';
import type { WatchLink } from './watchLink';
import { parsePurgedRecord, parseWatchReading } from './watchMessage';

/** Moves readings from the watch link into the logbook, and acknowledges them once stored. */
export class WatchInbox {
  private readonly mutex = new Mutex();
  private readonly publisher: WatchContextPublisher;

  constructor(private readonly dependencies: WatchDependencies) {
    this.publisher = new WatchContextPublisher(dependencies);
  }

  /** Drains now, on each arrival and on foreground, and keeps the watch's context current. */
  start(): Unsubscribe {
    const { watchLink, adapters } = this.dependencies;
    if (!watchLink) return () => undefined;
    const requestDrain = (): void => void this.drainMessages();
    const subscriptions = [
      watchLink.subscribeToMessages(requestDrain),
      adapters.subscribeToForeground(requestDrain),
      this.publisher.subscribeToLogbook(),
      this.publisher.subscribeToSettings(),
    ];
    requestDrain();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Never rejects: a message that cannot be parsed or stored stays in the link for a retry. */
  async drainMessages(): Promise<void> {
    const { watchLink } = this.dependencies;
    if (!watchLink) return;
    await this.mutex.runExclusive(() => this.importMessages(watchLink)).catch(() => undefined);
    await this.publisher.publishContext();
  }

  /** Discards every held message. Call it after the purge, which empties the last reading. */
  async clearWatchData(): Promise<void> {
    const { watchLink } = this.dependencies;
    if (!watchLink) return;
    await this.mutex.runExclusive(() => this.discardMessages(watchLink));
    await this.publisher.publishContext();
  }

  private async importMessages(watchLink: WatchLink): Promise<void> {
    const messages = await watchLink.listMessages();
    const nowMs = this.dependencies.adapters.getNowMs();
    const validEntries = messages.flatMap((message) => {
      const reading = parseWatchReading(message, nowMs);
      return reading ? [{ key: message.key, reading }] : [];
    });
    await this.storeAndAcknowledge(validEntries.map(({ reading }) => reading));
    for (const { key } of validEntries) await watchLink.removeMessage(key);
  }

  private async discardMessages(watchLink: WatchLink): Promise<void> {
    const messages = await watchLink.listMessages();
    const nowMs = this.dependencies.adapters.getNowMs();
    // Without a purged record and an acknowledgement, the watch would deliver the reading again.
    await this.storeAndAcknowledge(
      messages.flatMap((message) => parsePurgedRecord(message, nowMs) ?? []),
    );
    for (const { key } of messages) await watchLink.removeMessage(key);
  }

  /** Inserts only unknown ids, so that a redelivery never undoes an edit or a deletion. */
  private async storeAndAcknowledge(records: readonly LogRecord[]): Promise<void> {
    if (records.length === 0) return;
    const { logbook, adapters } = this.dependencies;
    await logbook.requireAllRecords();
    await logbook.commitRecords(() => records.filter(({ id }) => !logbook.getRecord(id)));
    const storedIds = records.map(({ id }) => id);
    await addAcknowledgedIds(adapters.storage, storedIds);
  }
}
