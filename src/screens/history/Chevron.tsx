import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { SPACE } from '../../presentation/tokens';

const SIDE_LENGTH = 10;

/** One plain view, because every cell of a list has one and an SVG icon mounts four. */
export function Chevron(): ReactElement {
  const { palette, iconScale } = useAppearance();
  const size = SIDE_LENGTH * iconScale;
  return (
    <View
      style={[styles.chevron, { width: size, height: size, borderColor: palette.secondaryText }]}
    />
  );
}

const styles = StyleSheet.create({
  chevron: {
    marginLeft: SPACE.xs,
    marginRight: SPACE.sm,
    borderTopWidth: 2,
    borderRightWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
});
