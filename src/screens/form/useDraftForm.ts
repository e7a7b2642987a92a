import { useState } from 'react';
import { useStore } from 'zustand';
import { DraftStore, type DraftState } from '../../context/draftStore';
import { useFormatter } from '../../context/formatter';
import { useEnvironment, useServices, useSettings } from '../../context/services';
import type { Draft, DraftContext } from '../../domain/draft';
import type { Reading } from '../../domain/reading';

/** A view that replaces the form until it is closed. */
export type FormStep = 'timing' | 'more' | 'time' | 'note';

/** The part of a form that never changes, so a key press renders only what subscribes to it. */
export interface FormHandle {
  actions: DraftStore;
  setStep: (step: FormStep | undefined) => void;
}

export interface DraftForm extends DraftState, FormHandle {
  context: DraftContext;
  step: FormStep | undefined;
}

export function useDraftContext(): DraftContext {
  return {
    unit: useFormatter().unit,
    nowMs: useEnvironment((environment) => environment.nowMs),
    lastMealTiming: useSettings((settings) => settings.lastTiming),
  };
}

export function useDraftSelector<T>({ actions }: FormHandle, selector: (draft: Draft) => T): T {
  return useStore(actions.store, ({ draft }) => selector(draft));
}

export function useDraftForm(original?: Reading): DraftForm {
  const services = useServices();
  const [actions] = useState(() => new DraftStore(services, original));
  const [step, setStep] = useState<FormStep>();
  return { ...useStore(actions.store), actions, context: useDraftContext(), step, setStep };
}
