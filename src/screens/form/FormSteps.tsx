import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useReloadBlocker } from '../../context/timeZoneReload';
import { getDraftTakenAtMs } from '../../domain/draft';
import { MoreStep, TimingStep } from './FoldedFieldSteps';
import { NoteEditor } from './NoteEditor';
import { SavedConfirmation } from './SavedConfirmation';
import { TimeEditor } from './time/TimeEditor';
import type { DraftForm } from './useDraftForm';
import { ValueQuestionStep } from './ValueQuestionStep';

interface FormStepsProps {
  form: DraftForm;
  title: string;
  /** Must be stable. */
  onSaved: () => void;
  /** The form's main view. */
  children: ReactElement;
}

/**
 * Shows the current step of Log or Reading. No step is a native modal, because Android delivers
 * no hardware keys to one.
 */
export function FormSteps({ form, title, onSaved, children }: FormStepsProps): ReactElement {
  const { draft, status, actions, step, setStep } = form;
  const takenAtMs = getDraftTakenAtMs(draft);
  const isStepOpen = step !== undefined || status.phase === 'confirmingValue';
  const closeStep = (): void => {
    setStep(undefined);
    actions.cancelSave();
  };
  usePreventRemove(isStepOpen, closeStep);
  useReloadBlocker(isStepOpen);

  if (status.phase === 'saved') {
    return (
      <SavedConfirmation
        fields={status.fields}
        showsDate={takenAtMs !== undefined}
        onFinish={onSaved}
      />
    );
  }
  if (status.phase === 'confirmingValue') {
    return <ValueQuestionStep form={form} title={title} question={status.question} />;
  }
  switch (step) {
    case 'timing':
      return <TimingStep form={form} onClose={closeStep} />;
    case 'more':
      return <MoreStep form={form} onClose={closeStep} />;
    case 'note':
      return <NoteEditor form={form} title={title} onClose={closeStep} />;
    case 'time':
      return (
        <TimeEditor
          initialMs={takenAtMs ?? form.context.nowMs}
          onSubmit={(changedMs) => {
            actions.updateDraft({ takenAtMs: changedMs });
            closeStep();
          }}
          onCancel={closeStep}
        />
      );
    case undefined:
      return children;
  }
}
