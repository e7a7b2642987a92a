import type { SyncState } from '../../services/sync/syncEngine';
import { formatCount } from './common';

const DEVICE_ONLY = 'Saved on this device only.';
const PAUSED = 'Sync is paused.';
const BACKUP = 'Your readings are still part of this device’s own backup, if you use one.';
const PURPOSE = 'A private copy in your own cloud keeps your other devices up to date.';

export const sync = {
  title: 'Sync',
  toggle: 'Cloud sync',
  chooseAccount: 'Choose account',
  resume: 'Copy to this cloud',
  neverSynced: 'Not synced yet',
  actionFailed: 'That did not work. Please try again.',
  statuses: {
    unavailable: [DEVICE_ONLY, `Sync is not available on this device. ${BACKUP}`],
    off: [DEVICE_ONLY, `Tallydrop sends nothing. ${BACKUP}`],
    signedOut: [
      DEVICE_ONLY,
      'To sync, sign in to this device’s iCloud or Google account and allow Tallydrop to use it.',
    ],
    needsAccount: [DEVICE_ONLY, 'Choose your Google account to keep a private copy in your Drive.'],
    syncing: ['Syncing…', PURPOSE],
    upToDate: ['Up to date.', PURPOSE],
    unreachable: [
      'Your cloud cannot be reached.',
      'Your readings are safe here, and will be sent when it is back.',
    ],
    cloudFull: [
      'Your cloud storage is full.',
      'Your readings are safe here. Free some space there, and they will be sent.',
    ],
    storageFailed: [
      'Sync could not finish.',
      'This device’s storage could not be read or written. Tallydrop will try again.',
    ],
    accountChanged: [
      PAUSED,
      'This device now uses a different cloud account. Your readings are safe here. Copy them to that account only if it is yours.',
    ],
    cloudErased: [
      PAUSED,
      'The copy in your cloud was erased. Your readings are safe here. You can copy them there again, or switch sync off.',
    ],
  } satisfies Record<SyncState['status'], [headline: string, explanation: string]>,
  formatLastSynced: (time: string) => `Last synced: ${time}`,
  formatPendingCount: (count: number) => `${formatCount(count, 'change')} waiting`,
};
