import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ReadingValue } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { MAX_MGDL, MIN_MGDL } from '../../domain/units';
import type { ValueQuestion } from '../../domain/valueQuestion';
import { UNIT_SYMBOLS } from '../../presentation/messages';
import { BORDER_WIDTH, MIN_VALUE_SIZE } from '../../presentation/tokens';
import { StepScreen } from './StepScreen';
import type { DraftForm } from './useDraftForm';
import { ValueOption } from './ValueOption';

function ValidRangeHelp({ unofferedUnit }: Pick<ValueQuestion, 'unofferedUnit'>): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const min = formatter.formatValue(MIN_MGDL);
  const max = formatter.formatValue(MAX_MGDL);
  const unit = unofferedUnit && UNIT_SYMBOLS[unofferedUnit];
  return (
    <Panel>
      <AppText>{t`If it shows HI or LO, test again. Get medical help if it repeats.`}</AppText>
      <AppText>
        {formatter.unit === 'mgdl'
          ? t`Readings in mg/dL go from ${min} to ${max}, in whole numbers.`
          : t`Readings in mmol/L go from ${min} to ${max}, with one decimal.`}
      </AppText>
      {unit !== undefined && (
        <AppText>{t`If your meter shows ${unit}, change the unit in Settings.`}</AppText>
      )}
    </Panel>
  );
}

interface ValueQuestionStepProps {
  form: DraftForm;
  title: string;
  question: ValueQuestion;
}

export function ValueQuestionStep({ form, title, question }: ValueQuestionStepProps): ReactElement {
  const { kind, options } = question;
  const { actions } = form;
  const { t } = useLingui();
  const { palette, footerHeight, isLandscapePhone, iconScale, readableWidth, gutter, lineHeight } =
    useAppearance();
  const formatter = useFormatter();
  const textWidth = readableWidth - 2 * (gutter + BORDER_WIDTH);
  const message = {
    blocked: t`Check the number on your meter.`,
    missingDecimal: t`Which one does your meter show?`,
    extreme: t`Does your meter show this number?`,
  }[kind];

  // Nothing lies where Save was, and no digit from 1 to 9 returns where this button is.
  const footer = (
    <>
      <ActionButton
        kind="tinted"
        label={t`Type it again`}
        fitWidth={readableWidth}
        onPress={() => actions.clearValue()}
      />
      {!isLandscapePhone && <View style={{ height: footerHeight }} />}
    </>
  );
  return (
    <StepScreen
      title={title}
      announcement={message}
      footer={footer}
      onClose={() => actions.cancelSave()}
    >
      <Panel style={[{ gap: 0 }, kind === 'blocked' && { borderColor: palette.error }]}>
        <AppText
          role="alert"
          variant="label"
          color={kind === 'blocked' ? palette.error : palette.text}
          fitBox={{ width: textWidth, height: 2 * lineHeight }}
        >
          {message}
        </AppText>
        {kind === 'blocked' && (
          <ReadingValue
            testID="draft-value"
            text={formatter.localizeDecimal(form.draft.valueText ?? '')}
            preferredSize={MIN_VALUE_SIZE * iconScale}
            maxWidth={textWidth}
          />
        )}
      </Panel>
      {options.map((option, index) => (
        <ValueOption
          key={index}
          kind={kind}
          option={option}
          onPress={() => void actions.answerValueQuestion(option)}
        />
      ))}
      {kind === 'blocked' && <ValidRangeHelp unofferedUnit={question.unofferedUnit} />}
    </StepScreen>
  );
}
