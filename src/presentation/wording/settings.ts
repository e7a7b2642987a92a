import { formatCount } from './common';

export const settings = {
  title: 'Settings',
  units: 'Units',
  automatic: 'Automatic',
  display: 'Display',
  largeText: 'Large text',
  data: 'Your data',
  information: 'This app',
  updateFailed: 'That change could not be saved. Your device’s storage may be full.',
  deleteAll: 'Delete all data',
  deleteAllFirstTitle: 'Delete all data?',
  deleteAllWithSyncOn:
    'Their copies in your cloud and on your other devices go too, at the next sync. Readings that exist only on another device are kept.',
  deleteAllWithSyncOff:
    'Sync is off, so your cloud and other devices keep their copies until you switch it on again.',
  deleteAllContinue: 'Continue',
  deleteAllSecondTitle: 'Are you sure?',
  deleteAllConfirm: 'Delete for good',
  deleteAllBusy: 'Deleting your data',
  deleteAllDone: 'All your readings were deleted.',
  deleteAllFailed: 'Not everything could be deleted. Please try again.',
  formatAutomaticHint: (unit: string) => `Automatic means ${unit} where you are.`,
  formatDeleteAllFirstMessage: (count: number) =>
    `This deletes ${formatCount(count, 'reading')} and every note from this device.`,
  formatDeleteAllSecondMessage: (count: number) =>
    `${formatCount(count, 'reading')} will be gone for good. This cannot be undone.`,
};
