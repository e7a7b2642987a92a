import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applyDraftKey,
  clearDraftValue,
  findDraftQuestion,
  resolveDraft,
  type Draft,
  type DraftContext,
  type DraftError,
} from '../domain/draft';
import { findDuplicate } from '../domain/duplicates';
import type { Reading, ReadingFields } from '../domain/reading';
import { resolveUnit } from '../domain/units';
import type { KeypadKey, ValueInput } from '../domain/valueInput';
import type { ValueQuestion } from '../domain/valueQuestion';
import type { Unsubscribe } from '../services/adapters';
import type { AppServices } from '../services/appServices';
import { storeEntry, type Entry } from '../services/entryStorage';

export type SaveStatus =
  | { phase: 'editing' }
  | { phase: 'refused'; error: DraftError }
  | { phase: 'confirmingValue'; question: ValueQuestion }
  | { phase: 'confirmingDuplicate'; duplicate: Reading; entry: Entry }
  | { phase: 'saving' }
  | { phase: 'failed'; error: unknown; entry: Entry }
  | { phase: 'saved'; id: string; fields: ReadingFields };

export interface DraftState {
  draft: Draft;
  status: SaveStatus;
}

const EDITING: SaveStatus = { phase: 'editing' };

/** The state of one form: a new entry, or an edit of `original`. */
export class DraftStore {
  readonly store: StoreApi<DraftState>;
  private readonly id: string;

  constructor(
    private readonly services: AppServices,
    original?: Reading,
  ) {
    this.id = original?.id ?? services.adapters.createId();
    this.store = createStore<DraftState>(() => ({ draft: { original }, status: EDITING }));
  }

  /** Keeps the untouched fields equal to the stored reading, which a sync can change. */
  followStoredReading(): Unsubscribe {
    const { logbook } = this.services;
    return logbook.store.subscribe(() => {
      const { draft } = this.store.getState();
      const original = logbook.getLiveReading(this.id);
      if (original && original !== draft.original)
        this.store.setState({ draft: { ...draft, original } });
    });
  }

  updateDraft(changes: Draft): void {
    if (this.isLocked()) return;
    this.store.setState(({ draft }) => ({ draft: { ...draft, ...changes }, status: EDITING }));
  }

  pressKey(key: KeypadKey): void {
    this.updateDraft(applyDraftKey(this.store.getState().draft, key, this.getContext()));
  }

  clearValue(): void {
    this.updateDraft(clearDraftValue(this.store.getState().draft));
  }

  /** Closes an error or a question, and keeps the draft. */
  cancelSave(): void {
    if (!this.isLocked()) this.setStatus(EDITING);
  }

  async saveDraft(): Promise<void> {
    if (this.isLocked()) return;
    const { draft } = this.store.getState();
    const { unitMode, hasTypedReading } = this.services.settings.store.getState();
    const canOfferOtherUnit = unitMode === 'auto' && hasTypedReading === false;
    const question = findDraftQuestion(draft, this.getContext().unit, canOfferOtherUnit);
    if (question) this.setStatus({ phase: 'confirmingValue', question });
    else await this.validateAndStore(draft, this.getContext());
  }

  /** Saves with `answer` as the value. The draft and the unit change only if the save succeeds. */
  async answerValueQuestion({ text, unit }: ValueInput): Promise<void> {
    if (this.isLocked()) return;
    const draft = { ...this.store.getState().draft, valueText: text };
    await this.validateAndStore(draft, { ...this.getContext(), unit });
  }

  /** Stores an entry that was a duplicate or whose write failed, without asking again. */
  async confirmEntry(entry: Entry): Promise<void> {
    if (this.isLocked()) return;
    const { adapters, logbook } = this.services;
    this.setStatus({ phase: 'saving' });
    try {
      await storeEntry(this.services, entry);
      const fields = logbook.getLiveReading(this.id) ?? entry.fields;
      this.setStatus({ phase: 'saved', id: this.id, fields });
    } catch (error) {
      adapters.reportError('draft.storeEntry', error);
      this.setStatus({ phase: 'failed', error, entry });
    }
  }

  private async validateAndStore(draft: Draft, context: DraftContext): Promise<void> {
    const resolution = resolveDraft(draft, context);
    if ('error' in resolution) return this.setStatus({ phase: 'refused', ...resolution });

    const meterUnit = context.unit === this.getContext().unit ? undefined : context.unit;
    const entry = { id: this.id, fields: resolution.fields, original: draft.original, meterUnit };
    const duplicate = this.findNewDuplicate(entry);
    if (duplicate) this.setStatus({ phase: 'confirmingDuplicate', duplicate, entry });
    else await this.confirmEntry(entry);
  }

  private findNewDuplicate({ id, fields, original }: Entry): Reading | undefined {
    const { timeline } = this.services.logbook.store.getState();
    const duplicate = findDuplicate(timeline, { ...fields, id });
    const isAlreadyConfirmed = original && findDuplicate(timeline, original) === duplicate;
    return isAlreadyConfirmed ? undefined : duplicate;
  }

  private getContext(): DraftContext {
    const { adapters, environment, settings } = this.services;
    const { unitMode, lastTiming } = settings.store.getState();
    return {
      unit: resolveUnit(unitMode, environment.store.getState().region.regionCode),
      nowMs: adapters.getNowMs(),
      lastMealTiming: lastTiming,
    };
  }

  private isLocked(): boolean {
    return ['saving', 'saved'].includes(this.store.getState().status.phase);
  }

  private setStatus(status: SaveStatus): void {
    this.store.setState({ status });
  }
}
