import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { StepScreen } from '../StepScreen';

interface RepeatedTimeStepProps {
  firstMs: number;
  secondMs: number;
  onSelect: (takenAtMs: number) => void;
  onClose: () => void;
}

export function RepeatedTimeStep({
  firstMs,
  secondMs,
  onSelect,
  onClose,
}: RepeatedTimeStepProps): ReactElement {
  const { t } = useLingui();
  const question = t`The clocks went back, so this time came twice. Which one was it?`;
  return (
    <StepScreen title={t`Time taken`} announcement={question} onClose={onClose}>
      <Panel>
        <AppText variant="label">{question}</AppText>
      </Panel>
      <ActionButton label={t`The first`} onPress={() => onSelect(firstMs)} />
      <ActionButton label={t`The second`} onPress={() => onSelect(secondMs)} />
    </StepScreen>
  );
}
