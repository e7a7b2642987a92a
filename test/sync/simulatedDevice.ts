import { createMemoryStorage } from '../support/memoryStorage';
import { createDevice } from './testDevice';

/** A device whose app can be killed and launched again over the same stored values. */
export class SimulatedDevice {
  storedValues = new Map();
  offlineUntilMs = 0;

  constructor(network, getNowMs, watchLink) {
    this.network = network;
    this.getNowMs = getNowMs;
    this.watchLink = watchLink;
  }

  /** The running app instance dies after `writeCount` more storage writes. */
  scheduleCrash(writeCount) {
    this.instance.remainingWriteCount = writeCount;
  }

  async launchApp() {
    const instance = { remainingWriteCount: Infinity };
    this.instance = instance;
    const isAlive = () => this.instance === instance && instance.remainingWriteCount >= 0;
    const storage = createMemoryStorage(this.storedValues);
    for (const method of ['setItem', 'removeItem']) {
      const write = storage[method];
      storage[method] = async (key, value) => {
        instance.remainingWriteCount -= 1;
        if (!isAlive()) throw new Error('App instance was killed');
        await write(key, value);
      };
    }
    const { getNowMs, watchLink } = this;
    const isConnected = () => isAlive() && getNowMs() >= this.offlineUntilMs;
    const connection = this.network.createConnection(isConnected);
    this.app = createDevice(connection, { storage, getNowMs, watchLink });
    await this.app.logbook.requireAllRecords();
  }
}
