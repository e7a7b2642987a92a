import { create } from 'zustand';

/** Holds the id of the newest entry if its time was chosen. Home then offers to add another. */
export const useBackDatedSaveStore = create<{ readingId: string | undefined }>(() => ({
  readingId: undefined,
}));
