import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { AvailableWidthContext } from './AvailableWidth';
import { layout } from './layoutStyles';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a wide window; otherwise `second` fills the height left below `first`. */
export function TwoColumns({ first, second }: TwoColumnsProps): ReactElement {
  const { isWide, gap, gutter, columnWidth } = useAppearance();
  return (
    <AvailableWidthContext value={columnWidth}>
      <View style={[isWide ? [styles.row, { gap: gutter }] : { gap }, layout.grow]}>
        <View style={[{ gap }, isWide && layout.fill]}>{first}</View>
        <View style={[{ gap }, isWide ? layout.fill : layout.grow]}>{second}</View>
      </View>
    </AvailableWidthContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
