import type { LucideIcon } from 'lucide-react-native';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import type { ChangeDirection } from '../../domain/averageChange';
import { IconText } from './IconText';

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
  return <IconText icon={DIRECTION_ICONS[direction]} text={text} />;
}
