import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { estimateTextWidth } from '../presentation/textFit';
import { ActionButton, estimateMinButtonWidth, getIconButtonInset } from './ActionButton';
import { ControlGrid, useFittingColumns } from './ControlGrid';
import { layout } from './layoutStyles';

interface ChoiceGroupProps<T> {
  accessibilityLabel: string;
  options: readonly T[];
  selectedOption: T | undefined;
  onSelect: (option: T) => void;
  getLabel: (option: T) => string;
  getIcon?: (option: T) => LucideIcon;
  /** Fewer are used where a label would not fit beside the tick. */
  columnCount?: number;
  minCellWidth?: number;
  /** The width of one choice. Each label then stays on one line. */
  fitWidth?: number;
}

export function ChoiceGroup<T extends string | number>(props: ChoiceGroupProps<T>): ReactElement {
  const { isNarrow, iconScale, bodyTextSize } = useAppearance();
  const labels = props.options.map((option) => props.getLabel(option));
  const { columnCount, cellWidth } = useFittingColumns(
    props.columnCount ?? 2,
    estimateMinButtonWidth(labels, iconScale),
  );
  const labelWidth = cellWidth - getIconButtonInset(iconScale);
  const showsIcons =
    !isNarrow && labels.every((label) => estimateTextWidth(label, bodyTextSize) <= labelWidth);
  return (
    <View role="radiogroup" aria-label={props.accessibilityLabel}>
      <ControlGrid columnCount={columnCount} minCellWidth={props.minCellWidth}>
        {props.options.map((option) => {
          const isSelected = option === props.selectedOption;
          const decorativeIcon = showsIcons ? props.getIcon?.(option) : undefined;
          return (
            <ActionButton
              key={option}
              role="radio"
              isChecked={isSelected}
              kind={isSelected ? 'selected' : 'outlined'}
              icon={isSelected ? Check : decorativeIcon}
              label={props.getLabel(option)}
              fitWidth={props.fitWidth && Math.max(props.fitWidth, cellWidth)}
              onPress={() => props.onSelect(option)}
              style={layout.grow}
            />
          );
        })}
      </ControlGrid>
    </View>
  );
}
