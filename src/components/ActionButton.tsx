import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/appearance';
import { estimateMinLineWidth } from '../presentation/textFit';
import {
  BORDER_WIDTH,
  RADIUS,
  SPACE,
  SPACIOUS_TARGET_SIZE,
  type Palette,
  type TextVariant,
} from '../presentation/tokens';
import { AppText } from './AppText';
import { useAvailableWidth } from './AvailableWidth';
import { DEFAULT_ICON_SIZE, Icon } from './Icon';
import { GradientFill } from './GradientFill';
import { PressTarget, type PressTargetProps } from './PressTarget';

const ICON_GAP = 6;
const HORIZONTAL_PADDING = 3;
const PRIMARY_ICON_SIZE = 26;

type ButtonKind = 'primary' | 'outlined' | 'selected' | 'tinted' | 'destructive' | 'link';

export interface ActionButtonProps extends Omit<
  PressTargetProps,
  'children' | 'accessibilityLabel'
> {
  label: string;
  accessibilityLabel?: string;
  kind?: ButtonKind;
  /** Left out where it would break a word of the label. */
  icon?: LucideIcon;
  textVariant?: TextVariant;
  isLeftAligned?: boolean;
  isIconLast?: boolean;
  /** The button's outer width. Enlarged text then shrinks to one line instead of wrapping. */
  fitWidth?: number;
}

function getButtonColors(
  kind: ButtonKind,
  palette: Palette,
): { foreground: string; fill?: string; border?: string } {
  return {
    primary: {
      foreground: palette.onAction,
      fill: palette.action[1],
      border: palette.actionBorder,
    },
    outlined: { foreground: palette.text, fill: palette.card, border: palette.controlBorder },
    selected: { foreground: palette.onSelected, fill: palette.selected, border: palette.selected },
    tinted: { foreground: palette.heading, fill: palette.tint, border: palette.controlBorder },
    destructive: { foreground: palette.link, fill: palette.card, border: palette.controlBorder },
    link: { foreground: palette.link },
  }[kind];
}

/** Returns the width that a button with an icon takes besides its label. */
export function getIconButtonInset(iconScale: number): number {
  return DEFAULT_ICON_SIZE * iconScale + ICON_GAP + 2 * (BORDER_WIDTH + HORIZONTAL_PADDING);
}

/** Returns the narrowest button that shows an icon beside any of `labels`. */
export function estimateMinButtonWidth(
  labels: readonly string[],
  iconScale: number,
  fontSize?: number,
): number {
  return estimateMinLineWidth(labels, fontSize) + getIconButtonInset(iconScale);
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const {
    label,
    accessibilityLabel = label,
    kind = 'outlined',
    icon,
    textVariant,
    isLeftAligned,
    isIconLast,
    fitWidth,
    style,
    ...targetProps
  } = props;
  const { palette, isSpacious, iconScale } = useAppearance();
  const { foreground, fill, border } = getButtonColors(kind, palette);
  const isPrimary = kind === 'primary';
  const iconSize = isPrimary ? PRIMARY_ICON_SIZE : DEFAULT_ICON_SIZE;
  const availableWidth = useAvailableWidth();
  const inset = 2 * (BORDER_WIDTH + (isLeftAligned ? SPACE.md : HORIZONTAL_PADDING));
  const insetWithIcon = inset + iconSize * iconScale + (isLeftAligned ? SPACE.sm : ICON_GAP);
  const showsIcon =
    icon && insetWithIcon + estimateMinLineWidth([label]) <= (fitWidth ?? availableWidth);
  const reservedWidth = showsIcon ? insetWithIcon : inset;
  return (
    <PressTarget
      {...targetProps}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        isSpacious && styles.spacious,
        border !== undefined && [styles.bordered, { borderColor: border, backgroundColor: fill }],
        isLeftAligned && styles.leftAligned,
        isIconLast && styles.iconLast,
        style,
      ]}
    >
      {isPrimary && <GradientFill colors={palette.action} style={styles.gradient} />}
      {showsIcon && <Icon icon={icon} color={foreground} size={iconSize} />}
      {label !== '' && (
        <AppText
          variant={textVariant ?? (isPrimary ? 'action' : 'label')}
          color={foreground}
          isCentered={!isLeftAligned}
          reservedWidth={reservedWidth}
          fitBox={fitWidth === undefined ? undefined : { width: fitWidth - reservedWidth }}
        >
          {label}
        </AppText>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: ICON_GAP,
    borderRadius: RADIUS.control,
  },
  spacious: { minHeight: SPACIOUS_TARGET_SIZE },
  bordered: { borderWidth: BORDER_WIDTH, paddingHorizontal: HORIZONTAL_PADDING },
  iconLast: { flexDirection: 'row-reverse' },
  leftAligned: {
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  // Not a growing child: Yoga would stretch the button to the height of the window.
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.control - BORDER_WIDTH },
});
