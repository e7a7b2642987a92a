import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { useFormatter } from '../context/formatter';
import { fitValueSize, getValueWidthInEm, VALUE_TRACKING_IN_EM } from '../presentation/metrics';
import { estimateTextWidth, type TextBox } from '../presentation/textFit';
import { FONT_FAMILY, MIN_TEXT_SIZE, SPACE } from '../presentation/tokens';
import { AppText } from './AppText';

interface LargeNumberProps {
  text: string;
  /** The size after text scaling. It shrinks to fit `maxWidth`, but never below 48. */
  preferredSize: number;
  maxWidth: number;
  color?: string;
  testID?: string;
}

export function LargeNumber({
  text,
  preferredSize,
  maxWidth,
  color,
  testID,
}: LargeNumberProps): ReactElement {
  const { palette } = useAppearance();
  const fontSize = fitValueSize(text, preferredSize, maxWidth);
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[
        styles.number,
        { fontSize, letterSpacing: fontSize * VALUE_TRACKING_IN_EM, color: color ?? palette.text },
      ]}
    >
      {text}
    </Text>
  );
}

export function SuffixedNumber({
  suffix,
  suffixBox,
  ...props
}: LargeNumberProps & { suffix: string; suffixBox?: TextBox }): ReactElement {
  const { palette } = useAppearance();
  return (
    <View accessible style={styles.row}>
      <LargeNumber {...props} />
      <AppText variant="label" color={props.color ?? palette.secondaryText} fitBox={suffixBox}>
        {suffix}
      </AppText>
    </View>
  );
}

/** A long number takes width from its suffix, so that both stay on one line. */
export function OneLineValue(props: LargeNumberProps & { suffix: string }): ReactElement {
  const { text, suffix, preferredSize } = props;
  const lineWidth = props.maxWidth - SPACE.sm;
  const maxWidth = lineWidth - estimateTextWidth(suffix, MIN_TEXT_SIZE);
  const numberWidth = fitValueSize(text, preferredSize, maxWidth) * getValueWidthInEm(text);
  return (
    <SuffixedNumber {...props} maxWidth={maxWidth} suffixBox={{ width: lineWidth - numberWidth }} />
  );
}

export function ReadingValue(props: LargeNumberProps): ReactElement {
  const { unitSymbol } = useFormatter();
  return <SuffixedNumber {...props} suffix={unitSymbol} />;
}

const styles = StyleSheet.create({
  number: { fontFamily: FONT_FAMILY.extraBold, fontVariant: ['tabular-nums'] },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    maxWidth: '100%',
  },
});
