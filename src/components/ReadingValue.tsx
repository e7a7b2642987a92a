import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { useFormatter } from '../context/formatter';
import { fitValueSize, VALUE_TRACKING_IN_EM } from '../presentation/metrics';
import type { TextBox } from '../presentation/textFit';
import { FONT_FAMILY, SPACE } from '../presentation/tokens';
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
