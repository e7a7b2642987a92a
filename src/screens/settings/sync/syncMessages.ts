import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { SyncStatus } from '../../../services/sync/syncState';

const DEVICE_ONLY = msg`Saved on this device only.`;
const PAUSED = msg`Sync is paused.`;
const UNFINISHED = msg`Sync could not finish.`;
const PURPOSE = msg`A private copy in your own cloud keeps your other devices up to date.`;

export const STATUS_MESSAGES: Record<
  SyncStatus,
  [headline: MessageDescriptor, explanation: MessageDescriptor]
> = {
  unavailable: [
    DEVICE_ONLY,
    msg`Sync is not available on this device. Your readings are still part of this device’s own backup, if you use one.`,
  ],
  off: [
    DEVICE_ONLY,
    msg`Tallydrop sends nothing. Your readings are still part of this device’s own backup, if you use one.`,
  ],
  signedOut: [
    DEVICE_ONLY,
    msg`To sync, sign in to this device’s iCloud or Google account and allow Tallydrop to use it.`,
  ],
  needsAccount: [
    DEVICE_ONLY,
    msg`Choose your Google account to keep a private copy in your Drive.`,
  ],
  syncing: [msg`Syncing…`, PURPOSE],
  upToDate: [msg`Up to date.`, PURPOSE],
  unreachable: [
    msg`Your cloud cannot be reached.`,
    msg`Your readings are safe here, and will be sent when it is back.`,
  ],
  cloudFull: [
    msg`Your cloud storage is full.`,
    msg`Your readings are safe here. Free some space there, and they will be sent.`,
  ],
  cloudUnreadable: [
    UNFINISHED,
    msg`Part of your cloud copy could not be read, so some readings may be missing here. New ones are still sent. Tallydrop will try again.`,
  ],
  storageFailed: [
    UNFINISHED,
    msg`Some of this device’s storage could not be read or written. Tallydrop will try again.`,
  ],
  updateRequired: [
    msg`Please update Tallydrop.`,
    msg`Some readings were saved by a newer version. They are safe, and will appear here after the update.`,
  ],
  purgesHeld: [
    msg`Some deletions were never sent.`,
    msg`Choose whether those readings should also be deleted from your cloud and other devices. Everything else is syncing.`,
  ],
  accountChanged: [
    PAUSED,
    msg`This device now uses a different cloud account. Your readings are safe here. Copying them there also brings that account’s readings here, so do it only if it is yours.`,
  ],
  cloudErased: [
    PAUSED,
    msg`The copy in your cloud was erased. Your readings are safe here. You can copy them there again, or switch sync off.`,
  ],
};
