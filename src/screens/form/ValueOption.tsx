import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressTarget } from '../../components/PressTarget';
import { ReadingValue } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { ValueInput } from '../../domain/valueInput';
import type { ValueQuestion } from '../../domain/valueQuestion';
import { UNIT_SYMBOLS } from '../../presentation/messages';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../presentation/tokens';

const NUMBER_SIZE = 72;
const HORIZONTAL_INSET = 2 * (SPACE.sm + BORDER_WIDTH);

interface ValueOptionProps {
  kind: ValueQuestion['kind'];
  option: ValueInput;
  onPress: () => void;
}

/** One answer to a value question. Pressing it saves the reading. */
export function ValueOption({ kind, option, onPress }: ValueOptionProps): ReactElement {
  const { t } = useLingui();
  const { palette, readableWidth, lineHeight } = useAppearance();
  const formatter = useFormatter();
  const number = formatter.localizeDecimal(option.text);
  const unit = UNIT_SYMBOLS[option.unit];
  const style = [
    styles.option,
    { backgroundColor: palette.card, borderColor: palette.controlBorder },
  ];

  if (option.unit !== formatter.unit) {
    const title = t`My meter shows ${unit}`;
    const fitBox = { width: readableWidth - HORIZONTAL_INSET, height: 2 * lineHeight };
    const effect = t`Saves ${number} and changes the unit to ${unit}.`;
    return (
      <PressTarget accessibilityLabel={`${title}. ${effect}`} onPress={onPress} style={style}>
        <AppText variant="heading" isCentered fitBox={fitBox}>
          {title}
        </AppText>
        <AppText color={palette.secondaryText} isCentered fitBox={fitBox}>
          {effect}
        </AppText>
      </PressTarget>
    );
  }
  const caption = { blocked: t`Save it as`, extreme: t`Yes, save`, missingDecimal: '' }[kind];
  return (
    <PressTarget
      accessibilityLabel={`${caption} ${number} ${unit}`.trim()}
      onPress={onPress}
      style={style}
    >
      {caption !== '' && (
        <AppText variant="heading" isCentered reservedWidth={HORIZONTAL_INSET}>
          {caption}
        </AppText>
      )}
      <ReadingValue text={number} preferredSize={NUMBER_SIZE} maxWidth={readableWidth} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    padding: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
