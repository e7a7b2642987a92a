import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../../components/AppText';
import { ControlGrid, useFittingColumns } from '../../../components/ControlGrid';
import { Icon } from '../../../components/Icon';
import { PressTarget } from '../../../components/PressTarget';
import { useAppearance } from '../../../context/appearance';
import { estimateMinLineWidth } from '../../../presentation/textFit';
import { BORDER_WIDTH, RADIUS, SPACE, type Palette } from '../../../presentation/tokens';

const BADGE_SIZE = 26;
const BADGE_ICON_SIZE = 20;
const BADGE_GAP = 6;
const PADDING_RIGHT = 2;

/** A chip has a round badge, with or without an icon, before its label. */
export interface ChipStyle {
  foreground: string;
  fill: string;
  border: string;
  badgeFill: string;
  icon?: LucideIcon;
  iconColor?: string;
}

interface FilterChoicesProps<T> {
  heading: string;
  options: readonly T[];
  selectedOption: T;
  onSelect: (option: T) => void;
  getLabel: (option: T) => string;
  getChipStyle: (option: T, palette: Palette) => ChipStyle;
}

function getSelectedChipStyle({ selected, onSelected }: Palette): ChipStyle {
  return {
    foreground: onSelected,
    fill: selected,
    border: selected,
    badgeFill: selected,
    icon: Check,
  };
}

/** Unlike `ChoiceGroup`, it colours each choice, and keeps the icons at every width. */
export function FilterChoices<T extends string>(props: FilterChoicesProps<T>): ReactElement {
  const { palette, iconScale, controlHeight } = useAppearance();
  const badgeSize = { width: BADGE_SIZE * iconScale, height: BADGE_SIZE * iconScale };
  const chipInset = badgeSize.width + BADGE_GAP + SPACE.sm + PADDING_RIGHT + 2 * BORDER_WIDTH;
  const minLabelWidth = estimateMinLineWidth(props.options.map(props.getLabel));
  const { columnCount } = useFittingColumns(2, minLabelWidth + chipInset);

  const renderChip = (option: T): ReactElement => {
    const label = props.getLabel(option);
    const isSelected = option === props.selectedOption;
    const { foreground, fill, border, badgeFill, icon, iconColor } = isSelected
      ? getSelectedChipStyle(palette)
      : props.getChipStyle(option, palette);
    return (
      <PressTarget
        key={option}
        role="radio"
        isChecked={isSelected}
        accessibilityLabel={label}
        onPress={() => props.onSelect(option)}
        style={[
          styles.chip,
          { minHeight: controlHeight, backgroundColor: fill, borderColor: border },
        ]}
      >
        <View style={[styles.badge, badgeSize, { backgroundColor: badgeFill }]}>
          {icon && <Icon icon={icon} color={iconColor ?? foreground} size={BADGE_ICON_SIZE} />}
        </View>
        <AppText variant="label" color={foreground} reservedWidth={chipInset}>
          {label}
        </AppText>
      </PressTarget>
    );
  };
  return (
    <>
      <Heading>{props.heading}</Heading>
      <View role="radiogroup" aria-label={props.heading}>
        <ControlGrid columnCount={columnCount}>{props.options.map(renderChip)}</ControlGrid>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: BADGE_GAP,
    paddingLeft: SPACE.sm,
    paddingRight: PADDING_RIGHT,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.hero },
});
