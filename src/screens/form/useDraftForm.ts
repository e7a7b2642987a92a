import { useState } from 'react';
import { useStore } from 'zustand';
import { DraftStore, type DraftState } from '../../context/draftStore';
import { useFormatter } from '../../context/formatter';
import { useEnvironment, useServices, useSettings } from '../../context/services';
import type { DraftContext } from '../../domain/draft';
import type { Reading } from '../../domain/reading';

/** A view that replaces the form until it is closed. */
export type FormStep = 'timing' | 'more' | 'time' | 'note';

export interface DraftForm extends DraftState {
  actions: DraftStore;
  context: DraftContext;
  step: FormStep | undefined;
  setStep: (step: FormStep | undefined) => void;
}

export function useDraftForm(original?: Reading): DraftForm {
  const services = useServices();
  const [actions] = useState(() => new DraftStore(services, original));
  const [step, setStep] = useState<FormStep>();
  const context: DraftContext = {
    unit: useFormatter().unit,
    nowMs: useEnvironment((environment) => environment.nowMs),
    lastMealTiming: useSettings((settings) => settings.lastTiming),
  };
  return { ...useStore(actions.store), actions, context, step, setStep };
}
