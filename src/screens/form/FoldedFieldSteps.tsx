import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useAppearance } from '../../context/appearance';
import { getDraftTiming } from '../../domain/draft';
import { StepScreen } from './StepScreen';
import { TimeAndNoteRows } from './TimeAndNoteButtons';
import { TimingChoices } from './TimingChoices';
import type { DraftForm } from './useDraftForm';

interface StepProps {
  form: DraftForm;
  onClose: () => void;
}

export function TimingStep({ form, onClose }: StepProps): ReactElement {
  const { t } = useLingui();
  const { readableWidth } = useAppearance();
  return (
    <StepScreen title={t`Meal timing`} onClose={onClose}>
      <TimingChoices
        selectedTiming={getDraftTiming(form.draft, form.context)}
        width={readableWidth}
        columnCount={1}
        onSelect={(timing) => {
          form.actions.updateDraft({ timing });
          onClose();
        }}
      />
    </StepScreen>
  );
}

export function MoreStep({ form, onClose }: StepProps): ReactElement {
  const { t } = useLingui();
  return (
    <StepScreen title={t`Time and note`} onClose={onClose}>
      <TimeAndNoteRows form={form} />
    </StepScreen>
  );
}
