import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { useAvailableWidth } from '../../components/AvailableWidth';
import { FooterButton } from '../../components/FooterButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { MAX_TARGET_MGDL } from '../../domain/targetInput';
import { computeDisplayLayout, type DisplayLayout } from '../../presentation/displayLayout';
import type { TextBox } from '../../presentation/textFit';
import { DisplayPanel } from '../form/DisplayPanel';
import { KeypadScreen, useKeypadLayout } from '../form/KeypadScreen';
import { LIMIT_LABELS } from './targetMessages';
import type { TargetForm } from './useTargetForm';

interface LimitLayout {
  isLandscape: boolean;
  labelBox: TextBox;
  displayLayout: DisplayLayout;
}

/** In portrait, the label and the display share the height of the display and one row of fields. */
function useLimitLayout(): LimitLayout {
  const metrics = useAppearance();
  const formatter = useFormatter();
  const content = {
    widestNumber: formatter.formatValue(MAX_TARGET_MGDL),
    suffix: formatter.unitSymbol,
    accessorySize: { width: 0, height: 0 },
    errorMessages: [],
  };
  const { arrangement, display } = useKeypadLayout(content);
  const isLandscape = arrangement === 'landscape';
  const height = isLandscape
    ? display.height
    : Math.floor((display.height + metrics.controlHeight) / 2);
  const box = { width: display.width, height };
  return { isLandscape, labelBox: box, displayLayout: computeDisplayLayout(content, metrics, box) };
}

/** It stays on one line, because a taller header would push the keypad out of view. */
function StepCounter({
  stepNumber,
  stepCount,
}: Pick<TargetForm, 'stepNumber' | 'stepCount'>): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const width = useAvailableWidth();
  return (
    <AppText
      color={palette.secondaryText}
      fitBox={{ width }}
    >{t`${stepNumber} of ${stepCount}`}</AppText>
  );
}

interface LimitKeypadScreenProps {
  form: TargetForm;
  leadingAction: ReactNode;
}

export function LimitKeypadScreen({ form, leadingAction }: LimitKeypadScreenProps): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { isLandscape, labelBox, displayLayout } = useLimitLayout();
  const { stepNumber, stepCount } = form;
  const unit = formatter.unitSymbol;
  const labelText = t(LIMIT_LABELS[form.limit]);
  useAnnouncement(labelText);

  const label = (
    <View style={[labelBox, { justifyContent: isLandscape ? 'center' : 'flex-end' }]}>
      <Heading fitBox={labelBox}>{labelText}</Heading>
    </View>
  );
  return (
    <KeypadScreen
      title={t`Targets`}
      leadingAction={leadingAction}
      trailingAction={
        stepCount > 1 && <StepCounter stepNumber={stepNumber} stepCount={stepCount} />
      }
      arrangement={isLandscape ? 'landscape' : 'column'}
      display={
        <>
          {!isLandscape && label}
          <DisplayPanel
            testID="limit-value"
            layout={displayLayout}
            text={formatter.localizeDecimal(form.text)}
            suffix={unit}
            placeholder={t`Type the number in ${unit}`}
          />
        </>
      }
      fields={isLandscape && label}
      hasDecimalKey={formatter.unit === 'mmol'}
      onKey={form.pressKey}
      footer={
        <FooterButton
          label={stepNumber === stepCount ? t`Save` : t`Next`}
          onPress={form.submitStep}
        />
      }
    />
  );
}
