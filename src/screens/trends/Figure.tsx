import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LargeNumber, SuffixedNumber } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { MIN_VALUE_SIZE } from '../../presentation/tokens';

interface FigureProps {
  title: string;
  subtitle: string | undefined;
  value: string | undefined;
  suffix: string | undefined;
  caption: string;
  testID: string;
}

function FigureValue({ text, suffix }: { text: string; suffix: string | undefined }): ReactElement {
  const { textScale, columnWidth, gutter } = useAppearance();
  const numberProps = {
    text,
    preferredSize: MIN_VALUE_SIZE * textScale,
    maxWidth: columnWidth - 3 * gutter,
  };
  return suffix === undefined ? (
    <LargeNumber {...numberProps} />
  ) : (
    <SuffixedNumber {...numberProps} suffix={suffix} />
  );
}

export function Figure({
  title,
  subtitle,
  value,
  suffix,
  caption,
  testID,
}: FigureProps): ReactElement {
  const { palette } = useAppearance();
  return (
    <View accessible testID={testID}>
      <AppText variant="label" color={palette.heading}>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color={palette.secondaryText}>{subtitle}</AppText>}
      {value !== undefined && <FigureValue text={value} suffix={suffix} />}
      <AppText color={value === undefined ? palette.text : palette.secondaryText}>
        {caption}
      </AppText>
    </View>
  );
}
