import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import type { Change } from '../../domain/import/importPlanner';
import type { Answers } from '../../domain/import/questions';
import { describeRefusal } from '../../presentation/import/refusalMessages';
import { commitImport, undoImport, type CommitOutcome } from '../../services/import/commitImport';
import type { ImportProgress } from '../../services/import/importJournal';
import type { PickedFile } from '../../services/fileExchange';
import { FileChoiceStep } from './FileChoiceStep';
import { OutcomeStep } from './OutcomeStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { QuestionStep } from './QuestionStep';
import { ReadingFileStep } from './ReadingFileStep';
import { useImportPlan } from './useImportPlan';

/** Takes one file through its questions, the preview, the commit and Undo. */
export function ImportFlow({ file }: { file: PickedFile }): ReactElement {
  const { t } = useLingui();
  const services = useServices();
  const formatter = useFormatter();
  const [answers, setAnswers] = useState<Answers>({});
  const [progress, setProgress] = useState<ImportProgress>();
  const [outcome, setOutcome] = useState<CommitOutcome>();
  const [importedChanges, setImportedChanges] = useState<Change[]>([]);
  const result = useImportPlan(file, answers);

  const runCommit = async (commit: typeof commitImport, changes: Change[]): Promise<void> => {
    const nextOutcome = await commit(changes, services, setProgress);
    if (nextOutcome.operation === 'import') setImportedChanges(nextOutcome.storedChanges);
    setOutcome(nextOutcome);
    setProgress(undefined);
  };

  if (progress) return <ProgressStep {...progress} />;
  if (outcome) {
    return (
      <OutcomeStep outcome={outcome} onUndo={() => void runCommit(undoImport, importedChanges)} />
    );
  }
  if (!result) return <ReadingFileStep />;
  if ('error' in result) {
    const message = describeRefusal(result.error, formatter);
    return <FileChoiceStep isError title={t`Nothing was added`} message={message} />;
  }
  if ('question' in result) {
    const { question } = result;
    const answer = (optionIndex: number): void =>
      setAnswers({ ...answers, [question.id]: optionIndex });
    return <QuestionStep question={question} onAnswer={answer} />;
  }
  return (
    <PreviewStep
      plan={result.plan}
      onChangeAnswers={Object.keys(answers).length > 0 ? () => setAnswers({}) : undefined}
      onConfirm={(changes) => void runCommit(commitImport, changes)}
    />
  );
}
