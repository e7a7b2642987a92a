import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppearance } from '../context/appearance';
import { scaleTextSize } from '../presentation/metrics';
import { expandUnitSymbols } from '../presentation/accessibilityText';
import { TEXT_VARIANTS, type TextVariant } from '../presentation/tokens';

const LINE_HEIGHT_RATIO = 1.25;

/** There is no `style` prop, so no caller can set a size below the minimum. */
interface AppTextProps extends Pick<TextProps, 'role' | 'testID'> {
  children: string;
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  children,
  variant = 'body',
  color,
  isCentered,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, textScale } = useAppearance();
  const { size, fontFamily } = TEXT_VARIANTS[variant];
  const fontSize = scaleTextSize(size, textScale);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIO);
  const accessibilityText = expandUnitSymbols(children, useLingui().i18n);
  return (
    <Text
      {...textProps}
      aria-label={accessibilityText === children ? undefined : accessibilityText}
      allowFontScaling={false}
      style={[
        styles.text,
        isCentered && styles.centered,
        { fontFamily, fontSize, lineHeight, color: color ?? palette.text },
      ]}
    >
      {children}
    </Text>
  );
}

export function Heading(props: AppTextProps): ReactElement {
  const { palette } = useAppearance();
  return <AppText role="heading" variant="heading" color={palette.heading} {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
