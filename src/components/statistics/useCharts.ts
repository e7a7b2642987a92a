import { useMemo } from 'react';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useSettings } from '../../context/services';
import type { Period } from '../../domain/period';
import { buildCharts, type Chart } from '../../presentation/chart/charts';

const LINE_WIDTH = 3;
const HEIGHT_IN_EM = { regular: 11, spacious: 13 };

/** Builds the charts of `period` for the screen. `width` is the width of each drawing. */
export function useCharts(period: Period, width: number): Chart[] {
  const { palette, bodyTextSize: fontSize, isSpacious } = useAppearance();
  const formatter = useFormatter();
  const targets = useSettings((settings) => settings.targets);
  const height = (isSpacious ? HEIGHT_IN_EM.spacious : HEIGHT_IN_EM.regular) * fontSize;
  return useMemo(() => {
    const style = { palette, lineWidth: LINE_WIDTH };
    return buildCharts(period, { size: { width, height, fontSize }, style, formatter, targets });
  }, [period, width, height, fontSize, palette, formatter, targets]);
}
