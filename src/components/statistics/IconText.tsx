import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../layoutStyles';

/** Large text needs the width, and drops the icon. */
export function IconText({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const { palette, isStacked } = useAppearance();
  return (
    <View style={layout.row}>
      {!isStacked && <Icon icon={icon} color={palette.heading} size={26} />}
      <AppText variant="label">{text}</AppText>
    </View>
  );
}
