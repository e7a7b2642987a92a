import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getChangedFields,
  resolveDraft,
  type Draft,
  type DraftContext,
  type DraftError,
} from '../domain/draft';
import { findDuplicate } from '../domain/duplicates';
import type { Reading, ReadingFields } from '../domain/reading';
import { isMealTiming } from '../domain/timingGuess';
import type { AppServices } from '../services/appServices';
import { StorageError, type StorageErrorCode } from '../services/storage';

const MIN_TABLET_SIDE = 600;

export type SaveError = DraftError | StorageErrorCode | 'writeFailed';

type SaveStatus =
  | { phase: 'editing' }
  | { phase: 'failed'; error: SaveError }
  | { phase: 'confirmingDuplicate'; duplicate: Reading }
  | { phase: 'saving' }
  | { phase: 'saved'; fields: ReadingFields };

export interface DraftState {
  draft: Draft;
  status: SaveStatus;
  /** Applies `changes` and returns to the `editing` phase. */
  updateDraft: (changes: Draft) => void;
  saveDraft: (
    context: Omit<DraftContext, 'nowMs'>,
    options: { allowDuplicate: boolean },
  ) => Promise<void>;
}

/** Creates the state of one form: a new entry, or an edit of `original`. */
export function createDraftStore(services: AppServices, original?: Reading): StoreApi<DraftState> {
  const { adapters, commands, logbook, settings } = services;
  const id = original?.id ?? adapters.createId();

  function findNewDuplicate(fields: ReadingFields): Reading | undefined {
    const { timeline } = logbook.store.getState();
    const duplicate = findDuplicate(timeline, { ...fields, id });
    const isAlreadyConfirmed = original && findDuplicate(timeline, original) === duplicate;
    return isAlreadyConfirmed ? undefined : duplicate;
  }

  async function storeFields(fields: ReadingFields): Promise<void> {
    if (original) {
      const changes = getChangedFields(original, fields);
      const isDeletedElsewhere = !logbook.getLiveReading(id);
      if (isDeletedElsewhere || Object.keys(changes).length > 0)
        await commands.editReading(original, changes);
      return;
    }
    const { width, height } = adapters.getScreenSize();
    const source = Math.min(width, height) >= MIN_TABLET_SIDE ? 'tablet' : 'phone';
    await commands.addReading({ ...fields, id, source });
    if (isMealTiming(fields.timing)) {
      // The reading is stored, so a failure here must not be reported as a failed save.
      settings.updateSettings({ lastTiming: fields.timing }).catch(() => undefined);
    }
  }

  return createStore<DraftState>((set, get) => {
    const isLocked = (): boolean => ['saving', 'saved'].includes(get().status.phase);
    return {
      draft: { original },
      status: { phase: 'editing' },
      updateDraft: (changes) => {
        if (isLocked()) return;
        set({ draft: { ...get().draft, ...changes }, status: { phase: 'editing' } });
      },
      saveDraft: async (context, { allowDuplicate }) => {
        if (isLocked()) return;
        const resolution = resolveDraft(get().draft, { ...context, nowMs: adapters.getNowMs() });
        if ('error' in resolution) return set({ status: { phase: 'failed', ...resolution } });

        const { fields } = resolution;
        const duplicate = findNewDuplicate(fields);
        if (duplicate && !allowDuplicate) {
          return set({ status: { phase: 'confirmingDuplicate', duplicate } });
        }
        set({ status: { phase: 'saving' } });
        try {
          await storeFields(fields);
          set({ status: { phase: 'saved', fields: logbook.getLiveReading(id) ?? fields } });
        } catch (cause) {
          const error = cause instanceof StorageError ? cause.code : 'writeFailed';
          set({ status: { phase: 'failed', error } });
        }
      },
    };
  });
}
