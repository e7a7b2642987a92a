import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '../context/appearance';
import { scaleTextSize } from '../presentation/metrics';
import { BORDER_WIDTH, FONT_FAMILY, MIN_TARGET_SIZE, RADIUS, SPACE } from '../presentation/tokens';
import { AppText } from './AppText';
import { layout } from './layoutStyles';

const INPUT_TEXT_SIZE = 22;

interface LabeledInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown above the field, where the system keyboard cannot cover it. */
  labelAccessory?: ReactNode;
}

export function LabeledInput({
  label,
  labelAccessory,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const { palette, textScale } = useAppearance();
  const fontSize = scaleTextSize(INPUT_TEXT_SIZE, textScale);
  return (
    <View style={[styles.field, inputProps.multiline && layout.grow]}>
      <View style={layout.wrappingRow}>
        <AppText variant="heading" color={palette.heading}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      <TextInput
        {...inputProps}
        aria-label={label}
        allowFontScaling={false}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            fontSize,
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: palette.controlBorder,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    minHeight: MIN_TARGET_SIZE,
    padding: SPACE.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    fontFamily: FONT_FAMILY.medium,
  },
  // A fixed basis makes long text scroll inside the field instead of pushing the label away.
  multiline: { flexGrow: 1, height: 88, textAlignVertical: 'top' },
});
