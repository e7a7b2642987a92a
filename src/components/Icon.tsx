import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { RADIUS, SPACE } from '../presentation/tokens';

export const DEFAULT_ICON_SIZE = 22;

export interface IconProps {
  icon: LucideIcon;
  color: string;
  size?: number;
  testID?: string;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  icon: IconShape,
  color,
  size = DEFAULT_ICON_SIZE,
  testID,
}: IconProps): ReactElement {
  const { iconScale } = useAppearance();
  return (
    <View aria-hidden testID={testID}>
      <IconShape color={color} size={size * iconScale} strokeWidth={2.25} />
    </View>
  );
});

export function IconTile({ icon, size = 28 }: Omit<IconProps, 'color'>): ReactElement {
  const { palette } = useAppearance();
  return (
    <View style={[styles.tile, { backgroundColor: palette.tint }]}>
      <Icon icon={icon} size={size} color={palette.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACE.sm, borderRadius: RADIUS.tile },
});
