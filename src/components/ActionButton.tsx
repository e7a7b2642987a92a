import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import {
  BORDER_WIDTH,
  RADIUS,
  SPACE,
  type Palette,
  type TextVariant,
} from '../presentation/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { GradientFill } from './GradientFill';
import { PressTarget, type PressTargetProps } from './PressTarget';

type ButtonKind = 'primary' | 'outlined' | 'selected' | 'tinted' | 'destructive' | 'link';

export interface ActionButtonProps extends Omit<PressTargetProps, 'children' | 'spokenLabel'> {
  label: string;
  spokenLabel?: string;
  kind?: ButtonKind;
  icon?: LucideIcon;
  textVariant?: TextVariant;
  isLeftAligned?: boolean;
}

function getButtonColors(
  kind: ButtonKind,
  palette: Palette,
): { ink: string; fill?: string; border?: string } {
  return {
    primary: { ink: palette.onAction },
    outlined: { ink: palette.text, fill: palette.card, border: palette.controlBorder },
    selected: { ink: palette.onSelected, fill: palette.selected, border: palette.selected },
    tinted: { ink: palette.heading, fill: palette.tint, border: palette.controlBorder },
    destructive: { ink: palette.link, fill: palette.card, border: palette.controlBorder },
    link: { ink: palette.link },
  }[kind];
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const {
    label,
    spokenLabel = label,
    kind = 'outlined',
    icon,
    textVariant,
    isLeftAligned,
    style,
    ...targetProps
  } = props;
  const { palette, isSpacious } = useAppearance();
  const { ink, fill, border } = getButtonColors(kind, palette);
  const isPrimary = kind === 'primary';
  const content = (
    <>
      {icon && <Glyph icon={icon} color={ink} size={isPrimary ? 26 : 22} />}
      <AppText
        variant={textVariant ?? (isPrimary ? 'action' : 'label')}
        color={ink}
        isCentered={!isLeftAligned}
      >
        {label}
      </AppText>
    </>
  );
  return (
    <PressTarget
      {...targetProps}
      spokenLabel={spokenLabel}
      style={[
        styles.button,
        isSpacious && styles.spacious,
        border !== undefined && {
          borderWidth: BORDER_WIDTH,
          borderColor: border,
          backgroundColor: fill,
        },
        style,
      ]}
    >
      {isPrimary ? (
        <GradientFill
          colors={palette.action}
          style={[styles.content, styles.primary, { borderColor: palette.actionBorder }]}
        >
          {content}
        </GradientFill>
      ) : (
        <View
          style={[
            styles.content,
            kind === 'link' && styles.link,
            isLeftAligned && styles.leftAligned,
          ]}
        >
          {content}
        </View>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  spacious: { minHeight: 72 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 3,
  },
  primary: { borderRadius: RADIUS.control, borderWidth: BORDER_WIDTH },
  leftAligned: {
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  link: { paddingHorizontal: 0, gap: SPACE.xs },
});
