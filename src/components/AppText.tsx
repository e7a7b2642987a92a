import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppearance } from '../context/appearance';
import { expandUnitSymbols } from '../presentation/accessibilityText';
import { scaleTextSize } from '../presentation/metrics';
import { fitLongestWord, fitTextSize, getLineHeight, type TextBox } from '../presentation/textFit';
import { FONT_FAMILY, TEXT_VARIANTS, type TextVariant } from '../presentation/tokens';
import { useAvailableWidth } from './AvailableWidth';

export interface TextSegment {
  text: string;
  isMarked: boolean;
}

/** There is no `style` prop, so no caller can set a size below the minimum. */
interface AppTextProps extends Pick<TextProps, 'role' | 'testID'> {
  children: string | readonly TextSegment[];
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Shrinks enlarged text to fit, where wrapping would move a control. */
  fitBox?: TextBox;
  /** The part of the available width that the text's own padding and siblings take. */
  reservedWidth?: number;
}

function Segment({ text, isMarked }: TextSegment): ReactElement | string {
  const { palette } = useAppearance();
  if (!isMarked) return text;
  const colors = { color: palette.onSelected, backgroundColor: palette.selected };
  return <Text style={[styles.marked, colors]}>{text}</Text>;
}

/** Enlarged text shrinks, never below the minimum size, until its longest word fits a line. */
export function AppText({
  children,
  variant = 'body',
  color,
  isCentered,
  fitBox,
  reservedWidth = 0,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, textScale } = useAppearance();
  const { i18n } = useLingui();
  const lineWidth = useAvailableWidth() - reservedWidth;
  const isPlain = typeof children === 'string';
  const text = isPlain ? children : children.map((segment) => segment.text).join('');
  const { size, fontFamily } = TEXT_VARIANTS[variant];
  const scaledSize = scaleTextSize(size, textScale);
  const fontSize = fitBox
    ? fitTextSize(text, scaledSize, fitBox)
    : fitLongestWord(text, scaledSize, lineWidth);
  const accessibilityText = expandUnitSymbols(text, i18n);
  return (
    <Text
      {...textProps}
      aria-label={accessibilityText === text ? undefined : accessibilityText}
      allowFontScaling={false}
      style={[
        styles.text,
        isCentered && styles.centered,
        { fontFamily, fontSize, lineHeight: getLineHeight(fontSize), color: color ?? palette.text },
      ]}
    >
      {isPlain ? text : children.map((segment, index) => <Segment key={index} {...segment} />)}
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
  marked: { fontFamily: FONT_FAMILY.bold },
});
