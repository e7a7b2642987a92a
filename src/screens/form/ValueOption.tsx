import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressTarget } from '../../components/PressTarget';
import { OneLineValue } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { ValueInput } from '../../domain/valueInput';
import { NUMBER_ROW_HEIGHT_IN_EM } from '../../presentation/displayLayout';
import { UNIT_SYMBOLS } from '../../presentation/messages';
import type { TextBox } from '../../presentation/textFit';
import { BORDER_WIDTH, MIN_VALUE_SIZE, RADIUS, SPACE } from '../../presentation/tokens';

const MAX_NUMBER_SIZE = 72;
const INSET = 2 * (SPACE.sm + BORDER_WIDTH);

interface ValueOptionProps {
  option: ValueInput;
  caption: string | undefined;
  /** The content shrinks to this, because an answer that is partly hidden could still be pressed. */
  maxSize: Required<TextBox>;
  onPress: () => void;
}

/** One answer to a value question. Pressing it saves the reading. */
export function ValueOption({ option, caption, maxSize, onPress }: ValueOptionProps): ReactElement {
  const { t } = useLingui();
  const { palette, lineHeight } = useAppearance();
  const formatter = useFormatter();
  const number = formatter.localizeDecimal(option.text);
  const unit = UNIT_SYMBOLS[option.unit];
  const width = maxSize.width - INSET;
  const height = maxSize.height - INSET;
  const style = [
    styles.option,
    { width: maxSize.width, backgroundColor: palette.card, borderColor: palette.controlBorder },
  ];

  if (option.unit !== formatter.unit) {
    const title = t`My meter shows ${unit}`;
    const effect = t`Saves ${number} and changes the unit to ${unit}.`;
    const fitBox = { width, height: height / 2 };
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

  const spareHeight = height - MIN_VALUE_SIZE * NUMBER_ROW_HEIGHT_IN_EM;
  const captionHeight = caption === undefined ? 0 : Math.min(lineHeight, spareHeight);
  const numberSize = Math.min(MAX_NUMBER_SIZE, (height - captionHeight) / NUMBER_ROW_HEIGHT_IN_EM);
  return (
    <PressTarget
      accessibilityLabel={[caption, number, unit].filter(Boolean).join(' ')}
      onPress={onPress}
      style={style}
    >
      {caption !== undefined && (
        <AppText variant="heading" isCentered fitBox={{ width, height: captionHeight }}>
          {caption}
        </AppText>
      )}
      <OneLineValue text={number} suffix={unit} preferredSize={numberSize} maxWidth={width} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
