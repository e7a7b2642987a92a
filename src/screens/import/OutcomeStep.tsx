import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FooterButton } from '../../components/FooterButton';
import { useFormatter } from '../../context/formatter';
import { describeOutcome } from '../../presentation/import/outcomeMessages';
import type { CommitOutcome } from '../../services/import/commitImport';
import { returnHome } from '../navigation';
import { ImportFrame } from './ImportFrame';
import { StatementPanel } from './StatementPanel';

interface OutcomeStepProps {
  outcome: CommitOutcome;
  onUndo: () => void;
}

export function OutcomeStep({ outcome, onUndo }: OutcomeStepProps): ReactElement {
  const { t } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  const { operation, storedCount, totalCount, failure } = outcome;
  const hasFailed = failure !== undefined;
  const canUndo = operation === 'import' ? storedCount > 0 : hasFailed;
  const count = operation === 'import' ? storedCount : totalCount - storedCount;
  const undoLabel = t({ message: 'Undo', context: 'import', comment: 'Must differ from Cancel' });
  return (
    <ImportFrame canCancel={false} footer={<FooterButton label={t`Done`} onPress={returnHome} />}>
      <StatementPanel
        {...describeOutcome(outcome, useFormatter())}
        icon={hasFailed ? undefined : CircleCheck}
        isError={hasFailed}
      />
      {canUndo && (
        <>
          {/* Pushed, so that Back from History returns to Undo. */}
          <ActionButton
            kind="tinted"
            label={t`Check them in History`}
            onPress={() => router.push('/history')}
          />
          <ActionButton
            kind="destructive"
            icon={Undo}
            label={undoLabel}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t`${plural(count, { one: 'Undo # reading?', other: 'Undo # readings?' })}`}
          message={t`Readings that this file added are removed, even if you have edited them since. Your other readings stay.`}
          confirmLabel={undoLabel}
          onConfirm={onUndo}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ImportFrame>
  );
}
