import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppearance } from '../context/appearance';
import { getCategory, isLow } from '../domain/category';
import type { Measurement } from '../presentation/readingDescriptions';
import { RADIUS, SPACE } from '../presentation/tokens';
import { wording } from '../presentation/wording';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { GradientFill } from './GradientFill';
import { layout } from './layoutStyles';

interface HeroSurfaceProps {
  measurement: Measurement;
  role?: 'status';
  contentStyle: ViewStyle;
  children: ReactNode;
}

export function useHeroForeground({ valueMgdl, timing }: Measurement): string {
  return useAppearance().palette.categories[getCategory(valueMgdl, timing)].heroForeground;
}

/** A card in the category's colour. A low reading is green, so it also gets a warning frame. */
export function HeroSurface({
  measurement,
  role,
  contentStyle,
  children,
}: HeroSurfaceProps): ReactElement {
  const { palette, gutter } = useAppearance();
  const { hero } = palette.categories[getCategory(measurement.valueMgdl, measurement.timing)];
  const lowFrame = isLow(measurement.valueMgdl) && {
    borderWidth: 6,
    borderColor: palette.low,
    backgroundColor: palette.low,
  };
  return (
    <View role={role} style={[styles.surface, { boxShadow: palette.shadow }, lowFrame]}>
      {lowFrame && (
        <View style={[layout.row, styles.band, { backgroundColor: palette.low }]}>
          <Icon icon={TriangleAlert} color={palette.onLow} size={28} />
          <AppText variant="title" color={palette.onLow}>
            {wording.home.lowReading}
          </AppText>
        </View>
      )}
      <GradientFill
        colors={hero}
        style={[
          styles.content,
          { padding: lowFrame ? gutter - lowFrame.borderWidth : gutter },
          contentStyle,
        ]}
      >
        {children}
      </GradientFill>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
  band: { justifyContent: 'center', padding: SPACE.sm },
  content: { flexGrow: 1, gap: SPACE.sm },
});
