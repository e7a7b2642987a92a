import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppearance } from '../context/appearance';
import { getCategory, isLow } from '../domain/category';
import type { ReadingFields } from '../domain/reading';
import type { Measurement } from '../presentation/readingDescriptions';
import { RADIUS, SPACE } from '../presentation/tokens';
import { AppText } from './AppText';
import { WidthInset } from './AvailableWidth';
import { GradientFill } from './GradientFill';
import { IconRow } from './IconRow';
import { useCareAdvice } from './useCareAdvice';

const FRAME_WIDTH = 4;

interface HeroSurfaceProps {
  reading: ReadingFields;
  role?: 'status';
  contentStyle: ViewStyle;
  children: ReactNode;
}

export function useHeroForeground({ valueMgdl, timing }: Measurement): string {
  return useAppearance().palette.categories[getCategory(valueMgdl, timing)].heroForeground;
}

/** A card in the category's colour. A low reading is green, so a warning band leads it. */
export function HeroSurface({
  reading,
  role,
  contentStyle,
  children,
}: HeroSurfaceProps): ReactElement {
  const { t } = useLingui();
  const { palette, gutter } = useAppearance();
  const advice = useCareAdvice(reading);
  const { hero, heroBorder } = palette.categories[getCategory(reading.valueMgdl, reading.timing)];
  const isLowReading = isLow(reading.valueMgdl);
  const hasWarning = isLowReading || advice !== undefined;
  const borderColor = isLowReading ? palette.low : heroBorder;
  const borderWidth = borderColor ? FRAME_WIDTH : 0;
  const padding = gutter - borderWidth;
  return (
    <WidthInset inset={2 * gutter}>
      <View
        role={role}
        style={[
          styles.surface,
          { boxShadow: palette.shadow, borderColor, borderWidth, backgroundColor: borderColor },
        ]}
      >
        {hasWarning && (
          <View style={[styles.band, { backgroundColor: palette.low, paddingHorizontal: padding }]}>
            {isLowReading && (
              <IconRow icon={ArrowDown} color={palette.onLow} size={26}>
                <AppText variant="title" color={palette.onLow}>{t`Low blood sugar`}</AppText>
              </IconRow>
            )}
            {advice !== undefined && <AppText color={palette.onLow}>{advice}</AppText>}
          </View>
        )}
        <GradientFill colors={hero} style={[styles.content, { padding }, contentStyle]}>
          {children}
        </GradientFill>
      </View>
    </WidthInset>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
  band: { paddingVertical: SPACE.sm },
  content: { flexGrow: 1, gap: SPACE.sm },
});
