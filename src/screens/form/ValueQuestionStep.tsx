import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { OneLineValue } from '../../components/ReadingValue';
import { useFrameHeight } from '../../components/ScreenFrame';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { MAX_MGDL, MIN_MGDL } from '../../domain/units';
import type { ValueQuestion } from '../../domain/valueQuestion';
import { NUMBER_ROW_HEIGHT_IN_EM } from '../../presentation/displayLayout';
import { UNIT_SYMBOLS } from '../../presentation/messages';
import { getCellWidth } from '../../presentation/metrics';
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

interface QuestionPanelProps {
  message: string;
  /** The typed text, if it is blocked. It is left out where the answers need the height. */
  blockedText: string | undefined;
  maxHeight: number;
}

function QuestionPanel({ message, blockedText, maxHeight }: QuestionPanelProps): ReactElement {
  const { palette, readableWidth, gutter, lineHeight } = useAppearance();
  const formatter = useFormatter();
  const isBlocked = blockedText !== undefined;
  const inset = 2 * (gutter + BORDER_WIDTH);
  const fitBox = {
    width: readableWidth - inset,
    height: Math.min(2 * lineHeight, maxHeight - inset),
  };
  const fitsNumber = maxHeight - inset - fitBox.height >= MIN_VALUE_SIZE * NUMBER_ROW_HEIGHT_IN_EM;
  return (
    <Panel style={[{ gap: 0 }, isBlocked && { borderColor: palette.error }]}>
      <AppText
        role="alert"
        variant="label"
        color={isBlocked ? palette.error : palette.text}
        fitBox={fitBox}
      >
        {message}
      </AppText>
      {isBlocked && fitsNumber && (
        <OneLineValue
          testID="draft-value"
          text={formatter.localizeDecimal(blockedText)}
          suffix={formatter.unitSymbol}
          preferredSize={MIN_VALUE_SIZE}
          maxWidth={fitBox.width}
        />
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
  const { controlHeight, footerHeight, isLandscapePhone, readableWidth, gap } = useAppearance();
  const confirmation = { message: t`Does your meter show this number?`, caption: t`Yes, save` };
  const { message, caption } = {
    blocked: { message: t`Check the number on your meter.`, caption: t`Save it as` },
    missingDecimal: { message: t`Which one does your meter show?`, caption: undefined },
    missingDigit: confirmation,
    extreme: confirmation,
  }[kind];

  // Nothing lies where Save was, and no digit from 1 to 9 returns where "Type it again" is.
  const marginBottom = isLandscapePhone ? 0 : footerHeight + gap;
  const frameHeight = useFrameHeight();
  const contentHeight = frameHeight - 2 * controlHeight - marginBottom - gap;
  const columnCount = readableWidth > frameHeight ? Math.max(1, options.length) : 1;
  const rowHeight = contentHeight / (1 + options.length / columnCount) - gap;
  const optionSize = {
    width: Math.floor(getCellWidth(readableWidth, columnCount, gap)),
    height: rowHeight,
  };

  return (
    <StepScreen
      title={title}
      announcement={message}
      footer={
        <ActionButton
          kind="tinted"
          label={t`Type it again`}
          fitWidth={readableWidth}
          onPress={() => actions.clearValue()}
          style={{ marginBottom }}
        />
      }
      onClose={() => actions.cancelSave()}
    >
      <QuestionPanel
        message={message}
        blockedText={kind === 'blocked' ? form.draft.valueText : undefined}
        maxHeight={rowHeight}
      />
      <View style={[styles.options, { gap }]}>
        {options.map((option, index) => (
          <ValueOption
            key={index}
            option={option}
            caption={caption}
            maxSize={optionSize}
            onPress={() => void actions.answerValueQuestion(option)}
          />
        ))}
      </View>
      {kind === 'blocked' && <ValidRangeHelp unofferedUnit={question.unofferedUnit} />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
});
