import { randomUUID } from 'node:crypto';
import { CloudKitDirectory } from '../../modules/personal-cloud/src/cloudKitDirectory';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { createStorageAdapters } from '../support/memoryStorage';

export const ACCOUNT_STATUS = {
  couldNotDetermine: 0,
  available: 1,
  restricted: 2,
  noAccount: 3,
  temporarilyUnavailable: 4,
};

const ERROR_CODES = {
  networkUnavailable: 3,
  requestRateLimited: 7,
  notAuthenticated: 9,
  unknownItem: 11,
  changeTokenExpired: 21,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
};
const MAX_RECORD_BYTES = 1_000_000;
const CHANGES_PER_PAGE = 7;

export function buildCloudKitError(name, retryAfterSeconds = 0) {
  return { errorCode: ERROR_CODES[name], retryAfterSeconds };
}

/** The records of a zone, with the name of each one that was written or deleted, in order. */
class ZoneRecords extends Map {
  changeLog = [];

  set(name, content) {
    this.changeLog.push(name);
    return super.set(name, content);
  }

  delete(name) {
    this.changeLog.push(name);
    return super.delete(name);
  }

  clear() {
    for (const name of this.keys()) this.delete(name);
  }
}

/** Stands in for PersonalCloudModule.swift and the private database behind it. */
export class FakeCloudKit {
  files = new ZoneRecords();
  isFull = false;
  accountStatus = ACCOUNT_STATUS.available;
  zoneError = buildCloudKitError('zoneNotFound');
  userRecordName = '_user1';
  /** Tokens of an earlier generation have expired. */
  tokenGeneration = 1;
  sentChangeCount = 0;
  adapters = { ...createStorageAdapters(), createId: randomUUID };
  syncStore = createFileSyncStore(this.createDirectory());

  /** Each call simulates a launch of the app over the same device storage. */
  createDirectory() {
    return new CloudKitDirectory(this, this.adapters);
  }

  signOut() {
    this.accountStatus = ACCOUNT_STATUS.noAccount;
  }

  deleteZone() {
    this.files = new ZoneRecords();
    this.tokenGeneration += 1;
    this.zoneError = buildCloudKitError('userDeletedZone');
  }

  /** The other account's tokens still look valid, which is the worst case. */
  switchAccount() {
    this.userRecordName = '_user2';
    this.files = new ZoneRecords();
  }

  async getAccountStatus() {
    return { value: this.accountStatus };
  }

  async getUserRecordName() {
    return { value: this.userRecordName };
  }

  async createZone() {
    this.zoneError = undefined;
    return { value: 'Logbook' };
  }

  async listChanges(changeToken) {
    if (this.zoneError) return this.zoneError;
    const [generation, startIndex] = JSON.parse(changeToken) ?? [this.tokenGeneration, 0];
    if (generation !== this.tokenGeneration) return buildCloudKitError('changeTokenExpired');
    const names = this.files.changeLog.slice(startIndex, startIndex + CHANGES_PER_PAGE);
    const endIndex = startIndex + names.length;
    this.sentChangeCount += names.length;
    const value = {
      modifiedNames: names.filter((name) => this.files.has(name)),
      deletedNames: names.filter((name) => !this.files.has(name)),
      changeToken: JSON.stringify([generation, endIndex]),
      hasMore: endIndex < this.files.changeLog.length,
    };
    return { value };
  }

  async readRecord(recordName) {
    const value = this.files.get(recordName);
    return value === undefined ? buildCloudKitError('unknownItem') : { value };
  }

  async createRecord(recordName, content) {
    if (this.zoneError) return this.zoneError;
    if (this.isFull) return buildCloudKitError('quotaExceeded');
    if (Buffer.byteLength(content) > MAX_RECORD_BYTES) return buildCloudKitError('limitExceeded');
    this.files.set(recordName, content);
    return { value: recordName };
  }

  async deleteRecord(recordName) {
    return this.files.delete(recordName)
      ? { value: recordName }
      : buildCloudKitError('unknownItem');
  }
}
