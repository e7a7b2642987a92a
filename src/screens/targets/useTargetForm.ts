import { useState } from 'react';
import * as v from 'valibot';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import {
  parseLimitInput,
  TARGET_LIMITS,
  type LimitError,
  type TargetLimit,
} from '../../domain/targetInput';
import { targetsSchema, type Targets } from '../../domain/targets';
import { applyValueKey, type KeypadKey } from '../../domain/valueInput';

type FormStatus =
  { phase: 'editing' | 'saved' | 'saveFailed' } | { phase: 'invalid'; error: LimitError };

export interface TargetForm {
  limit: TargetLimit;
  text: string;
  /** Counted from 1. */
  stepNumber: number;
  stepCount: number;
  status: FormStatus;
  isUnsaved: boolean;
  pressKey: (key: KeypadKey) => void;
  /** Validates the typed limit, then opens the next step or saves. */
  submitStep: () => void;
  openPreviousStep: () => void;
  dismissError: () => void;
}

/** Asks for `editedLimit` alone if targets exist, and otherwise for each limit in turn. */
export function useTargetForm(editedLimit: TargetLimit | undefined): TargetForm {
  const { settings, adapters } = useServices();
  const { unit } = useFormatter();
  const storedTargets = useSettings(({ targets }) => targets);
  const [steps] = useState(storedTargets && editedLimit ? ([editedLimit] as const) : TARGET_LIMITS);
  const [stepIndex, setStepIndex] = useState(0);
  const [texts, setTexts] = useState<Partial<Record<TargetLimit, string>>>({});
  const [status, setStatus] = useState<FormStatus>({ phase: 'editing' });
  const limit = steps[stepIndex] ?? steps[0];

  const saveTargets = async (targets: Targets): Promise<void> => {
    try {
      await settings.updateSettings({ targets });
      setStatus({ phase: 'saved' });
    } catch (error) {
      adapters.reportError('targets.save', error);
      setStatus({ phase: 'saveFailed' });
    }
  };

  const submitStep = (): void => {
    const limits: Partial<Targets> = steps.length === 1 ? { ...storedTargets } : {};
    for (const step of steps.slice(0, stepIndex + 1)) {
      const result = parseLimitInput(step, { text: texts[step] ?? '', unit }, limits);
      if ('error' in result) return setStatus({ phase: 'invalid', error: result.error });
      limits[step] = result.valueMgdl;
    }
    if (v.is(targetsSchema, limits)) void saveTargets(limits);
    else setStepIndex(stepIndex + 1);
  };

  return {
    limit,
    text: texts[limit] ?? '',
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    status,
    isUnsaved: status.phase !== 'saved' && Object.values(texts).some((text) => text !== ''),
    pressKey: (key) =>
      setTexts((current) => ({ ...current, [limit]: applyValueKey(current[limit] ?? '', key) })),
    submitStep,
    openPreviousStep: () => setStepIndex(stepIndex - 1),
    dismissError: () => setStatus({ phase: 'editing' }),
  };
}
