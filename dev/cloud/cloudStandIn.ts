import { interceptRequests } from '../../src/services/sync/files/cloudDirectory';
import { getWinnersById, parseFile } from '../../src/services/sync/files/cloudFile';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { isLive, type Reading } from '../../src/domain/reading';
import { getNextTimestamp } from '../../src/domain/versioning';
import type { Unsubscribe } from '../../src/services/adapters';
import { CloudError, type SyncStore } from '../../src/services/sync/syncStore';
import { MemoryDirectory } from './memoryDirectory';

export const CLOUD_MODES = ['online', 'offline', 'slow', 'failing', 'signedOut'] as const;
export type CloudMode = (typeof CLOUD_MODES)[number];

const SLOW_LATENCY_MS = 1000;

/** One device's connection to a MemoryDirectory. Only `syncStore` is affected by the mode. */
export interface CloudStandIn {
  syncStore: SyncStore;
  directory: MemoryDirectory;
  getMode: () => CloudMode;
  /** `online` also signals a reconnect. */
  setMode: (mode: CloudMode) => void;
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
  /** Stores `readings` as if another device had pushed them. */
  put: (readings: Reading[]) => Promise<void>;
  /** Stores an edit from another device that supersedes `reading`. */
  putConflictingCopy: (reading: Reading) => Promise<void>;
  /** Resolves to the live readings in the cloud. */
  readings: () => Promise<Reading[]>;
  /** Makes the app's next download end halfway, without an error. */
  truncateNextRead: () => void;
}

export function createCloudStandIn(
  initialMode: CloudMode = 'online',
  directory = new MemoryDirectory(),
): CloudStandIn {
  let mode = initialMode;
  let truncatedReadCount = 0;
  const reconnectListeners = new Set<() => void>();
  const otherDeviceStore = createFileSyncStore(directory);
  const connection = interceptRequests(directory, async (sendRequest) => {
    if (mode === 'offline') throw new CloudError('unreachable', 'Cloud mode is offline');
    // Like a network response, each result arrives in a task of its own.
    await new Promise((resolve) => setTimeout(resolve, mode === 'slow' ? SLOW_LATENCY_MS : 0));
    if (mode === 'failing') throw new CloudError('unreachable', 'Cloud mode is failing');
    if (mode === 'signedOut') throw new CloudError('signedOut', 'Cloud mode is signedOut');
    return sendRequest();
  });
  const store = createFileSyncStore({
    ...connection,
    readFile: async (fileId) => {
      const content = await connection.readFile(fileId);
      if (truncatedReadCount === 0) return content;
      truncatedReadCount -= 1;
      return content.slice(0, content.length / 2);
    },
  });

  return {
    directory,
    syncStore: {
      ...store,
      status: async (options) =>
        mode === 'signedOut' ? { state: 'signedOut' } : store.status(options),
      // File ids contain instanceId, so a cursor from before a page reload counts as lost.
      pull: async (since, options) => {
        const lostFileIds = [...since.keys()].filter((id) => !id.includes(directory.instanceId));
        if (since.size === 0 || lostFileIds.length < since.size || directory.files.size > 0) {
          return store.pull(since, options);
        }
        const page = await store.pull(new Map(), options);
        return { ...page, removedFileIds: lostFileIds, mayLackVersions: true };
      },
    },
    truncateNextRead: () => {
      truncatedReadCount += 1;
    },
    getMode: () => mode,
    setMode: (nextMode) => {
      mode = nextMode;
      if (mode === 'online') reconnectListeners.forEach((listener) => listener());
    },
    subscribeToReconnect: (listener) => {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
    put: (readings) => otherDeviceStore.push(readings),
    putConflictingCopy: (reading) => {
      const updatedAt = getNextTimestamp(reading, Date.now());
      return otherDeviceStore.push([{ ...reading, note: 'Edited on another device', updatedAt }]);
    },
    readings: async () => {
      const files = Array.from(directory.files, ([id, content]) => parseFile({ id }, content));
      return Array.from(getWinnersById(files).values()).filter(isLive);
    },
  };
}
