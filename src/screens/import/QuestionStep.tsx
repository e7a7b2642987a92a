import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ControlGrid } from '../../components/ControlGrid';
import { useFormatter } from '../../context/formatter';
import type { Question } from '../../domain/import/questions';
import { describeQuestion } from '../../presentation/import/questionMessages';
import { SPACE } from '../../presentation/tokens';
import { ImportFrame } from './ImportFrame';
import { StatementPanel } from './StatementPanel';

interface QuestionStepProps {
  question: Question;
  onAnswer: (optionIndex: number) => void;
}

export function QuestionStep({ question, onAnswer }: QuestionStepProps): ReactElement {
  const { t } = useLingui();
  const { title, hint, labels } = describeQuestion(question, useFormatter());
  return (
    <ImportFrame>
      <StatementPanel title={t(title)} message={t(hint)} />
      <ControlGrid columnCount={question.kind === 'year' ? 2 : 1}>
        {labels.map((label, index) => (
          <ActionButton
            key={index}
            testID="import-answer"
            textVariant="heading"
            label={label}
            onPress={() => onAnswer(index)}
            style={styles.option}
          />
        ))}
      </ControlGrid>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: SPACE.lg },
});
