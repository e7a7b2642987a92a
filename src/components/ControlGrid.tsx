import { range } from 'd3-array';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { getCellWidth } from '../presentation/metrics';
import { AvailableWidthContext, useAvailableWidth } from './AvailableWidth';

interface ControlGridProps {
  children: ReactNode;
  /** Becomes 1 when large text stacks the layout. */
  columnCount?: number;
  /** Keeps short labels side by side in a stacked layout. In points, at text scale 1. */
  minCellWidth?: number;
}

/** Reduces `maxColumnCount` to 2, then to 1, until a cell is at least `requiredWidth` wide. */
export function useFittingColumns(
  maxColumnCount: number,
  requiredWidth: number,
): { columnCount: number; cellWidth: number } {
  const { gap } = useAppearance();
  const rowWidth = useAvailableWidth();
  const columnCount =
    [maxColumnCount, Math.min(maxColumnCount, 2)].find(
      (count) => getCellWidth(rowWidth, count, gap) >= requiredWidth,
    ) ?? 1;
  return { columnCount, cellWidth: getCellWidth(rowWidth, columnCount, gap) };
}

/** Lays out children in rows of equal cells. A child with `flexGrow` fills its row's height. */
export function ControlGrid({
  children,
  columnCount = 2,
  minCellWidth = Infinity,
}: ControlGridProps): ReactElement {
  const { gap, isStacked, columnWidth, textScale } = useAppearance();
  const cells = Children.toArray(children);
  const fittingCount = Math.max(1, Math.floor(columnWidth / (minCellWidth * textScale)));
  const cellsPerRow = isStacked ? Math.min(fittingCount, columnCount) : columnCount;
  const cellWidth = getCellWidth(useAvailableWidth(), cellsPerRow, gap);
  return (
    <AvailableWidthContext value={cellWidth}>
      <View style={{ gap }}>
        {range(0, cells.length, cellsPerRow).map((startIndex) => (
          <View key={startIndex} style={[styles.row, { gap }]}>
            {cells.slice(startIndex, startIndex + cellsPerRow).map((cell, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {cell}
              </View>
            ))}
          </View>
        ))}
      </View>
    </AvailableWidthContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
