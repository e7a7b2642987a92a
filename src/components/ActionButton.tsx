import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/appearance';
import {
  BORDER_WIDTH,
  RADIUS,
  SPACE,
  type Palette,
  type TextVariant,
} from '../presentation/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { GradientFill } from './GradientFill';
import { PressTarget, type PressTargetProps } from './PressTarget';

type ButtonKind = 'primary' | 'outlined' | 'selected' | 'tinted' | 'destructive' | 'link';

export interface ActionButtonProps extends Omit<
  PressTargetProps,
  'children' | 'accessibilityLabel'
> {
  label: string;
  accessibilityLabel?: string;
  kind?: ButtonKind;
  icon?: LucideIcon;
  textVariant?: TextVariant;
  isLeftAligned?: boolean;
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

export function ActionButton(props: ActionButtonProps): ReactElement {
  const {
    label,
    accessibilityLabel = label,
    kind = 'outlined',
    icon,
    textVariant,
    isLeftAligned,
    style,
    ...targetProps
  } = props;
  const { palette, isSpacious } = useAppearance();
  const { foreground, fill, border } = getButtonColors(kind, palette);
  const isPrimary = kind === 'primary';
  return (
    <PressTarget
      {...targetProps}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        isSpacious && styles.spacious,
        border !== undefined && [styles.bordered, { borderColor: border, backgroundColor: fill }],
        isLeftAligned && styles.leftAligned,
        style,
      ]}
    >
      {isPrimary && <GradientFill colors={palette.action} style={styles.gradient} />}
      {icon && <Icon icon={icon} color={foreground} size={isPrimary ? 26 : 22} />}
      <AppText
        variant={textVariant ?? (isPrimary ? 'action' : 'label')}
        color={foreground}
        isCentered={!isLeftAligned}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.control,
  },
  spacious: { minHeight: 72 },
  bordered: { borderWidth: BORDER_WIDTH, paddingHorizontal: 3 },
  leftAligned: {
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  // Not a growing child: Yoga would stretch the button to the height of the window.
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.control - BORDER_WIDTH },
});
