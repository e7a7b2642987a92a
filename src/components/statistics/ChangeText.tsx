import type { LucideIcon } from 'lucide-react-native';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import type { ChangeDirection } from '../../domain/averageChange';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../layoutStyles';

// A plain down arrow is reserved for the Low label.
const DIRECTION_ICONS: Record<ChangeDirection, LucideIcon> = {
  lower: TrendingDown,
  same: MoveRight,
  higher: TrendingUp,
};

interface ChangeTextProps {
  direction: ChangeDirection;
  text: string;
}

/** Every direction has the same colour, because a change is neither praised nor blamed. */
export function ChangeText({ direction, text }: ChangeTextProps): ReactElement {
  const { palette, isStacked } = useAppearance();
  return (
    <View style={layout.row}>
      {!isStacked && <Icon icon={DIRECTION_ICONS[direction]} color={palette.heading} size={26} />}
      <AppText variant="label">{text}</AppText>
    </View>
  );
}
