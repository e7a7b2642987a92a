import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { SPACE } from '../presentation/tokens';
import { WidthInset } from './AvailableWidth';
import { DEFAULT_ICON_SIZE, Icon, type IconProps } from './Icon';
import { layout } from './layoutStyles';

/** An icon, followed by text that fits the remaining width. */
export function IconRow({
  children,
  size = DEFAULT_ICON_SIZE,
  ...iconProps
}: IconProps & { children: ReactNode }): ReactElement {
  const { iconScale } = useAppearance();
  return (
    <View style={layout.row}>
      <Icon {...iconProps} size={size} />
      <WidthInset inset={size * iconScale + SPACE.sm}>{children}</WidthInset>
    </View>
  );
}
