import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { FakeWatch } from '../../dev/watch/fakeWatch';
import { toTimestamp } from '../../src/domain/reading';
import { STORAGE_KEYS } from '../../src/services/storage';
import { isPending } from '../../src/services/sync/pendingChanges';
import { buildReading } from '../support/buildReading';
import { getReplicaStorage, joinStoredValues } from '../support/memoryStorage';
import { FaultyNetwork } from './faultyNetwork';
import { DELETED, getContent, ReferenceModel } from './referenceModel';
import { createSeededRandom } from './seededRandom';
import { SimulatedDevice } from './simulatedDevice';
import { confirmDeletion, joinValues, START_MS, waitForDeletion } from './testDevice';

const STEP_COUNT = 120;
const CLOCK_SKEWS_MS = [0, 0, 90_000, -millisecondsInHour, 3 * millisecondsInDay];
const OTHER_ACCOUNT_FILE = JSON.stringify({
  version: 1,
  records: [buildReading({ id: 'foreign' })],
});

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
  loseData: 6,
  breakCloudFile: 3,
  switchAccountDuringSync: 4,
  disconnectFor100Days: 2,
  deleteAllData: 2,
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
  otherAccountDirectory = new MemoryDirectory();

  constructor(seed) {
    this.random = createSeededRandom(seed);
    // Losing data on a device and in the cloud could destroy the only copies of a reading.
    this.losesCloudFiles = seed % 2 === 1;
    this.otherAccountDirectory.switchAccount();
    this.otherAccountDirectory.files.set('foreign', OTHER_ACCOUNT_FILE);
    this.network = new FaultyNetwork(this.directory, this.otherAccountDirectory, this.random);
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
    const deviceJson = this.devices.map((device) => joinStoredValues(device.storage)).join();
    const rawJson = joinValues(this.directory.files) + deviceJson;
    const logbooks = this.devices.map((device) => device.app.logbook);
    const hasMixedAccounts =
      rawJson.includes('"foreign"') ||
      joinValues(this.otherAccountDirectory.files) !== OTHER_ACCOUNT_FILE;
    return { ...this.model.findViolations(logbooks, rawJson), hasMixedAccounts };
  }

  async syncWithoutFaults() {
    this.network.faultRate = 0;
    this.network.brokenFileId = undefined;
    this.watch.setReachable(true);
    await this.phone.app.watchInbox.drainMessages();
    // Ends every offline period and expires every tombstone.
    this.nowMs += 100 * millisecondsInDay;
    for (const device of [...this.devices, ...this.devices, ...this.devices]) {
      this.startSync(device);
      await this.network.deliverRequests();
    }
    for (const device of this.devices) {
      await device.app.logbook.flushReplica();
      await device.launchApp();
    }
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
    const { logbook, dataDeletion } = device.app;
    await this.network.deliverUntilSettled(dataDeletion.startDeletion());
    const records = logbook.getAllRecords();
    if (dataDeletion.store.getState().plan.scope === 'everywhere') {
      for (const base of records.filter((record) => !record.purged)) {
        const purgedAtMs = Math.max(device.getNowMs(), Date.parse(base.updatedAt) + 1);
        this.model.addVersion(base.id, DELETED, toTimestamp(purgedAtMs), base);
      }
    } else if (this.losesCloudFiles || records.some(isPending)) {
      // The model expects the cloud to restore everything that a device-only deletion removes.
      return dataDeletion.dismissDeletion();
    }
    device.scheduleCrash(1 + this.random.getInteger(30));
    await this.network.deliverUntilSettled(confirmDeletion(device.app));
    await device.launchApp();
    await device.app.dataDeletion.resumeInterruptedDeletion();
    await this.network.deliverUntilSettled(waitForDeletion(device.app));
    await device.app.dataDeletion.dismissDeletion();
    await device.app.syncEngine.setSyncEnabled(true);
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

  async loseData(device) {
    if (!this.losesCloudFiles) return this.corruptPartition(device);
    // Another file remains, because an empty cloud pauses sync.
    await this.directory.removeFile(this.pickCloudFileId());
    await this.directory.createFile('{"version":1,"records":[]}');
  }

  pickCloudFileId() {
    return this.random.pickItem([...this.directory.files.keys()]);
  }

  breakCloudFile() {
    this.network.brokenFileId = this.network.brokenFileId ? undefined : this.pickCloudFileId();
  }

  async switchAccountDuringSync(device) {
    // A device rightly adopts the first account that it sees.
    if (!device.storage.values.has('tallydrop:sync:account')) return;
    const sync = device.app.syncEngine.syncNow();
    await this.network.deliverRequests(this.random.getInteger(8));
    device.usesOtherAccount = true;
    await this.network.deliverUntilSettled(sync);
    device.usesOtherAccount = false;
  }

  /** Only records that reached the cloud can be restored from it. */
  async corruptPartition(device) {
    const keys = [...device.storage.values.keys()];
    const partitionKeys = keys.filter((key) => key.startsWith(STORAGE_KEYS.partitionPrefix));
    if (partitionKeys.length === 0 || device.app.logbook.getAllRecords().some(isPending)) return;
    const key = this.random.pickItem(partitionKeys);
    for (const copy of [device.storage, getReplicaStorage(device.storage)]) {
      copy.values.set(key, '{"version":1,"rec');
    }
    await device.launchApp();
  }

  disconnectFor100Days(device) {
    device.offlineUntilMs = device.getNowMs() + 100 * millisecondsInDay;
  }
}
