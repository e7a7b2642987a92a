import { Mutex } from 'async-mutex';
import type { Reading } from '../../domain/reading';
import type { Unsubscribe } from '../adapters';
import { addAcknowledgedIds, readAcknowledgedIds } from './acknowledgedIds';
import { WatchContextPublisher } from './watchContextPublisher';
import type { WatchDependencies } from './watchDependencies';
import type { WatchLink } from './watchLink';
import { parseMessageId, parseWatchReading } from './watchMessage';

/** Moves readings from the watch link into the logbook, and acknowledges them once stored. */
export class WatchInbox {
  private readonly mutex = new Mutex();
  private readonly publisher: WatchContextPublisher;
  private isSuspended = false;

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
    if (this.isSuspended) return;
    await this.importMessages();
    await this.publisher.publishContext();
  }

  /** Arrivals wait in the link until `resumeDraining`. */
  suspendDraining(): void {
    this.isSuspended = true;
  }

  resumeDraining(): Promise<void> {
    this.isSuspended = false;
    return this.drainMessages();
  }

  /** Also works while suspended. Resolves to the keys of the refused messages; it never rejects. */
  async importMessages(): Promise<string[]> {
    const { watchLink, adapters } = this.dependencies;
    if (!watchLink) return [];
    try {
      return await this.mutex.runExclusive(() => this.moveMessagesToLogbook(watchLink));
    } catch (error) {
      adapters.reportError('watch.importMessages', error);
      return [];
    }
  }

  async discardMessages(keys: readonly string[]): Promise<void> {
    const { watchLink, adapters } = this.dependencies;
    if (!watchLink) return;
    await this.mutex.runExclusive(async () => {
      const messages = (await watchLink.listMessages()).filter(({ key }) => keys.includes(key));
      // Without an acknowledgement, the watch would deliver the message again.
      const ids = messages.flatMap((message) => parseMessageId(message) ?? []);
      await addAcknowledgedIds(adapters.storage, ids);
      for (const { key } of messages) await watchLink.removeMessage(key);
    });
  }

  private async moveMessagesToLogbook(watchLink: WatchLink): Promise<string[]> {
    const messages = await watchLink.listMessages();
    const readingsByKey = new Map(messages.map((entry) => [entry.key, parseWatchReading(entry)]));
    const readings = Array.from(readingsByKey.values()).flatMap((reading) => reading ?? []);
    const acceptedIds = new Set(await this.storeAndAcknowledge(readings));
    const refusedKeys: string[] = [];
    for (const [key, reading] of readingsByKey) {
      if (reading && acceptedIds.has(reading.id)) await watchLink.removeMessage(key);
      else refusedKeys.push(key);
    }
    return refusedKeys;
  }

  /**
   * Inserts only ids that were never seen, so that a redelivery cannot undo an edit or a deletion.
   * Resolves to the acknowledged ids.
   */
  private async storeAndAcknowledge(readings: readonly Reading[]): Promise<string[]> {
    if (readings.length === 0) return [];
    const { logbook, adapters } = this.dependencies;
    await logbook.loadRecords();
    // A device-only deletion leaves no record of an id in the logbook.
    const seenIds = new Set(await readAcknowledgedIds(adapters.storage));
    const failures = await logbook.tryCommitRecords(() =>
      readings.filter(({ id }) => !seenIds.has(id) && !logbook.getRecord(id)),
    );
    failures.forEach(({ error }) => adapters.reportError('watch.storeReadings', error));
    const failedIds = new Set(failures.flatMap(({ records }) => records.map(({ id }) => id)));
    const acceptedIds = readings.map(({ id }) => id).filter((id) => !failedIds.has(id));
    await addAcknowledgedIds(adapters.storage, acceptedIds);
    return acceptedIds;
  }
}
