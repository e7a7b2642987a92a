import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Timing } from '../domain/reading';

export const TIMING_ICONS: Record<Timing, LucideIcon> = {
  Fasting: Sunrise,
  BeforeMeal: Utensils,
  AfterMeal: Timer,
  Bedtime: Moon,
};
