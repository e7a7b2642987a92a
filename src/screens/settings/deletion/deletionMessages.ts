import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { DeletionPlan, DeletionScope } from '../../../services/deletion/deletionPlan';

/** A dialog's main message, and the paragraphs after it. */
export interface DeletionDescription {
  message: MessageDescriptor;
  details: MessageDescriptor[];
}

const CLOUD_COPY_STAYS = msg`Any copy in your cloud or on your other devices stays.`;
const CLOUD_ERASURE_ADVICE = msg`To erase the cloud copy, switch Cloud sync on while you are online, then delete all data again. You can also remove it in your iCloud or Google Drive settings.`;

function describeUncountedData(plan: DeletionPlan): MessageDescriptor[] {
  const { hasUnreadableData, heldPurgeCount } = plan;
  const details: MessageDescriptor[] = [];
  if (hasUnreadableData) {
    details.push(msg`Some data could not be read or counted. It will be deleted too.`);
  }
  if (heldPurgeCount > 0) {
    details.push(
      msg`${plural(heldPurgeCount, {
        one: '# reading that was deleted here earlier will also be deleted from your cloud and other devices.',
        other:
          '# readings that were deleted here earlier will also be deleted from your cloud and other devices.',
      })}`,
    );
  }
  return details;
}

export function describeFirstConfirmation(plan: DeletionPlan): DeletionDescription {
  const { scope, readingCount } = plan;
  const details = [
    ...describeUncountedData(plan),
    msg`Your targets, name and date of birth are removed from this device too.`,
  ];
  if (scope === 'everywhere') {
    const message = msg`${plural(readingCount, {
      one: 'This deletes # reading and every note from this device, your cloud and your other devices.',
      other:
        'This deletes # readings and every note from this device, your cloud and your other devices.',
    })}`;
    return { message, details };
  }
  const message = msg`${plural(readingCount, {
    one: 'This deletes # reading and every note from this device.',
    other: 'This deletes # readings and every note from this device.',
  })}`;
  if (scope === 'device') return { message, details };
  const cloudNotice = msg`This device is not syncing now, so any copy in your cloud or on your other devices stays. Sync will be off afterwards.`;
  return { message, details: [cloudNotice, CLOUD_ERASURE_ADVICE, ...details] };
}

export function describeFinalConfirmation(plan: DeletionPlan): DeletionDescription {
  const { scope, readingCount } = plan;
  const details = describeUncountedData(plan);
  if (scope === 'everywhere') {
    const message = msg`${plural(readingCount, {
      one: '# reading will be gone for good from this device, your cloud and your other devices. This cannot be undone.',
      other:
        '# readings will be gone for good from this device, your cloud and your other devices. This cannot be undone.',
    })}`;
    return { message, details };
  }
  const message = msg`${plural(readingCount, {
    one: '# reading will be gone for good from this device. This cannot be undone.',
    other: '# readings will be gone for good from this device. This cannot be undone.',
  })}`;
  return { message, details: scope === 'device' ? details : [CLOUD_COPY_STAYS, ...details] };
}

export function describeResult(
  { scope, isCloudPending }: { scope: DeletionScope; isCloudPending: boolean },
  keptCount: number,
): DeletionDescription {
  const details: MessageDescriptor[] = [];
  if (scope === 'deviceExceptCloud') {
    details.push(msg`Sync is now off.`, CLOUD_COPY_STAYS, CLOUD_ERASURE_ADVICE);
  } else if (isCloudPending) {
    details.push(
      msg`Your cloud copy is not erased yet. Tallydrop finishes that while it is open and online. Your other devices then follow.`,
    );
  } else if (scope === 'everywhere') {
    details.push(msg`Your other devices follow when they next sync.`);
  }
  if (keptCount > 0) {
    const message = msg`${plural(keptCount, {
      one: 'The readings that were counted are deleted. # reading arrived afterwards and was kept.',
      other:
        'The readings that were counted are deleted. # readings arrived afterwards and were kept.',
    })}`;
    return { message, details };
  }
  return scope === 'deviceExceptCloud' || isCloudPending
    ? { message: msg`Your readings were deleted from this device.`, details }
    : { message: msg`All your readings were deleted.`, details };
}
