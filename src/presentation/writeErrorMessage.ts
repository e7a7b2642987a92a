import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { StorageError, type StorageErrorCode } from '../services/storage';

const ADVICE_BY_CODE: Record<StorageErrorCode, MessageDescriptor> = {
  unreadable: msg`That month’s readings could not be opened. Please try again.`,
  newerVersion: msg`That month was stored by a newer Tallydrop. Please update the app.`,
  capacityExceeded: msg`The logbook is full. Delete a reading to make room.`,
};

/** Says why a commit failed and what to do. The caller first says which action failed. */
export function getWriteErrorAdvice(error: unknown): MessageDescriptor {
  if (error instanceof StorageError) return ADVICE_BY_CODE[error.code];
  return msg`Your device’s storage may be full. Free some space, then try again.`;
}
