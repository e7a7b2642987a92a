import { useState } from 'react';
import { useStore } from 'zustand';
import { createDraftStore, type DraftState } from '../../context/draftStore';
import { useFormatter } from '../../context/formatter';
import { useEnvironment, useServices, useSettings } from '../../context/services';
import { applyDraftKey, type DraftContext } from '../../domain/draft';
import type { Reading } from '../../domain/reading';
import type { KeypadKey } from '../../domain/valueInput';

export interface DraftForm extends Omit<DraftState, 'saveDraft'> {
  context: DraftContext;
  pressKey: (key: KeypadKey) => void;
  saveDraft: () => void;
  confirmDuplicate: () => void;
}

export function useDraftForm(original?: Reading): DraftForm {
  const services = useServices();
  const [store] = useState(() => createDraftStore(services, original));
  const state = useStore(store);
  const context: DraftContext = {
    unit: useFormatter().unit,
    nowMs: useEnvironment((environment) => environment.nowMs),
    lastMealTiming: useSettings((settings) => settings.lastTiming),
  };
  return {
    ...state,
    context,
    // Reads the store, because two keys can arrive before one render.
    pressKey: (key) => state.updateDraft(applyDraftKey(store.getState().draft, key, context)),
    saveDraft: () => void state.saveDraft(context, { allowDuplicate: false }),
    confirmDuplicate: () => void state.saveDraft(context, { allowDuplicate: true }),
  };
}
