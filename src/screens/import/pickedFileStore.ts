import { create } from 'zustand';
import type { PickedFile } from '../../services/fileExchange';

/** Hands the picked file to the import screen. `pickCount` tells one pick from the next. */
export const usePickedFileStore = create<{ file: PickedFile | undefined; pickCount: number }>(
  () => ({ file: undefined, pickCount: 0 }),
);

export function setPickedFile(file: PickedFile | undefined): void {
  usePickedFileStore.setState(({ pickCount }) => ({ file, pickCount: pickCount + 1 }));
}
