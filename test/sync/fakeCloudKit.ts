import { randomUUID } from 'node:crypto';
import { CloudKitDirectory } from '../../modules/personal-cloud/src/cloudKitDirectory';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';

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
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
};
const MAX_RECORD_BYTES = 1_000_000;

export function buildCloudKitError(name, retryAfterSeconds = 0) {
  return { errorCode: ERROR_CODES[name], retryAfterSeconds };
}

/** Stands in for PersonalCloudModule.swift and the private database behind it. */
export class FakeCloudKit {
  files = new Map();
  isFull = false;
  accountStatus = ACCOUNT_STATUS.available;
  zoneError = buildCloudKitError('zoneNotFound');
  syncStore = createFileSyncStore(new CloudKitDirectory(this, randomUUID));

  signOut() {
    this.accountStatus = ACCOUNT_STATUS.noAccount;
  }

  deleteZone() {
    this.files.clear();
    this.zoneError = buildCloudKitError('userDeletedZone');
  }

  async getAccountStatus() {
    return { value: this.accountStatus };
  }

  async getUserRecordName() {
    return { value: '_user1' };
  }

  async createZone() {
    this.zoneError = undefined;
    return { value: 'Logbook' };
  }

  async listRecordNames() {
    return this.zoneError ?? { value: [...this.files.keys()] };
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
