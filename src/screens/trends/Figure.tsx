import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LargeNumber } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { MIN_VALUE_SIZE, SPACE } from '../../presentation/tokens';

interface FigureProps {
  title: string;
  subtitle: string | undefined;
  value: string | undefined;
  /** The unit, or the same value in another unit. */
  unitText: string | undefined;
  isFullWidth: boolean;
  children: ReactNode;
  testID: string;
}

export function Figure({ title, subtitle, value, unitText, ...props }: FigureProps): ReactElement {
  const { palette, textScale, columnWidth, gutter } = useAppearance();
  return (
    <View accessible testID={props.testID}>
      <AppText variant="label" color={palette.heading}>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color={palette.secondaryText}>{subtitle}</AppText>}
      <View style={props.isFullWidth && styles.valueRow}>
        {value !== undefined && (
          <LargeNumber
            text={value}
            preferredSize={MIN_VALUE_SIZE * textScale}
            maxWidth={columnWidth - 3 * gutter}
          />
        )}
        {unitText !== undefined && <AppText variant="label">{unitText}</AppText>}
      </View>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
