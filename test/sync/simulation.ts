import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { FakeWatch } from '../../dev/watch/fakeWatch';
import { toTimestamp } from '../../src/domain/reading';
import { deleteAllData } from '../../src/services/deleteAllData';
import { STORAGE_KEYS } from '../../src/services/storage';
import { isPending } from '../../src/services/sync/pendingChanges';
import { FaultyNetwork } from './faultyNetwork';
import { DELETED, getContent, ReferenceModel } from './referenceModel';
import { createSeededRandom } from './seededRandom';
import { SimulatedDevice } from './simulatedDevice';
import { joinValues, START_MS } from './testDevice';

const STEP_COUNT = 120;
const CLOCK_SKEWS_MS = [0, 0, 90_000, -millisecondsInHour, 3 * millisecondsInDay];

/** Relative frequencies of the Simulation methods that make up a step. */
const ACTION_WEIGHTS = {
  addReading: 56,
  editReading: 36,
  deleteReading: 14,
  startSync: 40,
  logOnWatch: 10,
  toggleWatchRange: 8,
  repeatWatchDeliveries: 6,
  crashDuringSync: 12,
  advanceDays: 10,
  corruptPartition: 5,
  disconnectFor100Days: 2,
  deleteAllData: 1,
};
const ACTIONS = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

/** Three devices and a watch run the real sync code. Their syncs overlap with later actions. */
export class Simulation {
  nowMs = START_MS;
  writeCount = 0;
  model = new ReferenceModel();
  directory = new MemoryDirectory();

  constructor(seed) {
    this.random = createSeededRandom(seed);
    this.network = new FaultyNetwork(this.directory, this.random);
    this.watch = new FakeWatch(() => this.phone.getNowMs());
    this.devices = [this.watch, null, null].map((watchLink) => {
      const skewMs = this.random.pickItem(CLOCK_SKEWS_MS);
      return new SimulatedDevice(this.network, () => this.nowMs + skewMs, watchLink);
    });
    this.phone = this.devices[0];
  }

  async runAndFindViolations() {
    for (const device of this.devices) await device.launchApp();
    for (let step = 0; step < STEP_COUNT; step += 1) {
      // A zero step produces equal timestamps on different devices.
      this.nowMs += this.random.pickItem([0, 1, 60_000, millisecondsInHour]);
      await this[this.random.pickItem(ACTIONS)](this.random.pickItem(this.devices));
      if (this.random.getFraction() < 0.3) await this.phone.app.watchInbox.drainMessages();
      await this.network.deliverRequests(this.random.getInteger(12));
    }
    await this.syncWithoutFaults();
    const stores = [this.directory.files, ...this.devices.map((device) => device.storedValues)];
    const logbooks = this.devices.map((device) => device.app.logbook);
    return this.model.findViolations(logbooks, stores.map(joinValues).join());
  }

  async syncWithoutFaults() {
    this.network.faultRate = 0;
    this.watch.setReachable(true);
    await this.phone.app.watchInbox.drainMessages();
    // Ends every offline period and expires every tombstone.
    this.nowMs += 100 * millisecondsInDay;
    for (const device of [...this.devices, ...this.devices, ...this.devices]) {
      this.startSync(device);
      await this.network.deliverRequests();
    }
    for (const device of this.devices) await device.launchApp();
  }

  buildFields() {
    this.writeCount += 1;
    return {
      valueMgdl: 20 + this.random.getInteger(581),
      timing: 'Fasting',
      takenAt: toTimestamp(this.nowMs - this.random.getInteger(60) * millisecondsInDay),
      note: `note ${this.writeCount}`,
    };
  }

  async applyCommand(device, id, content, runCommand) {
    const { logbook, commands } = device.app;
    const baseRecord = logbook.getRecord(id);
    await runCommand(commands);
    this.model.addVersion(id, content, logbook.getRecord(id).updatedAt, baseRecord);
    this.startSync(device);
  }

  /** Picks among the newest few, so that devices often change the same reading. */
  pickReading(device) {
    return this.random.pickItem(device.app.getTimeline().slice(0, 5));
  }

  startSync(device) {
    void device.app.syncEngine.syncNow();
  }

  async addReading(device) {
    const fields = { ...this.buildFields(), id: `reading-${this.writeCount}`, source: 'phone' };
    await this.applyCommand(device, fields.id, getContent(fields), (commands) =>
      commands.addReading(fields),
    );
  }

  async editReading(device) {
    const reading = this.pickReading(device);
    if (!reading) return;
    const fields = this.buildFields();
    await this.applyCommand(device, reading.id, getContent(fields), (commands) =>
      commands.editReading(reading, fields),
    );
  }

  async deleteReading(device) {
    const id = this.pickReading(device)?.id;
    if (id) await this.applyCommand(device, id, DELETED, (commands) => commands.deleteReading(id));
  }

  async deleteAllData(device) {
    const { logbook, commands } = device.app;
    const purgeAllRecords = async () => {
      const baseRecords = logbook.getAllRecords();
      await commands.purgeAllRecords();
      for (const base of baseRecords) {
        this.model.addVersion(base.id, DELETED, logbook.getRecord(base.id).updatedAt, base);
      }
    };
    let isDone = false;
    const deletion = deleteAllData({ ...device.app, commands: { purgeAllRecords } }).finally(() => {
      isDone = true;
    });
    while (!isDone) await this.network.deliverRequests(1);
    await deletion;
  }

  logOnWatch() {
    const entry = { ...this.buildFields(), id: `watch-${this.writeCount}`, note: undefined };
    this.watch.log(entry);
    this.model.addVersion(entry.id, getContent(entry), entry.takenAt);
  }

  toggleWatchRange() {
    this.watch.setReachable(!this.watch.store.getState().isReachable);
  }

  repeatWatchDeliveries() {
    this.watch.redeliverMessages();
  }

  async crashDuringSync(device) {
    device.scheduleCrash(this.random.getInteger(4));
    this.startSync(device);
    await this.network.deliverRequests(this.random.getInteger(20));
    await device.launchApp();
  }

  advanceDays() {
    this.nowMs += this.random.getInteger(40) * millisecondsInDay;
  }

  /** Only records that reached the cloud can be restored from it. */
  async corruptPartition(device) {
    const keys = [...device.storedValues.keys()];
    const partitionKeys = keys.filter((key) => key.startsWith(STORAGE_KEYS.partitionPrefix));
    if (partitionKeys.length === 0 || device.app.logbook.getAllRecords().some(isPending)) return;
    device.storedValues.set(this.random.pickItem(partitionKeys), '{"version":1,"rec');
    await device.launchApp();
  }

  disconnectFor100Days(device) {
    device.offlineUntilMs = device.getNowMs() + 100 * millisecondsInDay;
  }
}
