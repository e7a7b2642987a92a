import { create } from 'zustand';
import type { Reading } from '../domain/reading';

/** Holds the last deleted reading in memory only: its stored tombstone has no note. */
export const useUndoStore = create<{ deletedReading: Reading | undefined }>(() => ({
  deletedReading: undefined,
}));

export function clearUndo(): void {
  useUndoStore.setState({ deletedReading: undefined });
}
