import { createMemoryStorage, getReplicaStorage } from '../support/memoryStorage';
import { createDevice } from './testDevice';

function guardWrites(storage, canWrite) {
  const guard = (write) => async (key, value) => {
    if (!canWrite()) throw new Error('App instance was killed');
    await write(key, value);
  };
  return { ...storage, setItem: guard(storage.setItem), removeItem: guard(storage.removeItem) };
}

/** A device whose app can be killed and launched again over the same stored values. */
export class SimulatedDevice {
  storage = createMemoryStorage();
  offlineUntilMs = 0;
  usesOtherAccount = false;

  constructor(network, getNowMs, watchLink) {
    this.network = network;
    this.getNowMs = getNowMs;
    this.watchLink = watchLink;
  }

  /** The running app instance dies after `writeCount` more writes to the primary storage. */
  scheduleCrash(writeCount) {
    this.instance.remainingWriteCount = writeCount;
  }

  isAlive(instance = this.instance) {
    return this.instance === instance && instance.remainingWriteCount >= 0;
  }

  async launchApp() {
    const instance = { remainingWriteCount: Infinity };
    this.instance = instance;
    const isAlive = () => this.isAlive(instance);
    const storage = guardWrites(this.storage, () => {
      instance.remainingWriteCount -= 1;
      return isAlive();
    });
    const replicaStorage = guardWrites(getReplicaStorage(this.storage), isAlive);
    const { getNowMs, watchLink } = this;
    const isConnected = () => isAlive() && getNowMs() >= this.offlineUntilMs;
    const connection = this.network.createConnection(isConnected, () => this.usesOtherAccount);
    this.app = createDevice(connection, { storage, replicaStorage, getNowMs, watchLink });
    await this.app.logbook.loadRecords();
  }
}
