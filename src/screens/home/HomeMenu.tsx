import { useLingui } from '@lingui/react/macro';
import { msg } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ControlGrid, useFittingColumns } from '../../components/ControlGrid';
import { IconTile } from '../../components/Icon';
import { PressTarget } from '../../components/PressTarget';
import { useAppearance } from '../../context/appearance';
import { estimateMinLineWidth } from '../../presentation/textFit';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../presentation/tokens';

const ICON_SIZE = 24;
const TILE_INSET = 2 * (SPACE.sm + BORDER_WIDTH);

const DESTINATIONS = [
  { href: '/history', label: msg`History`, icon: ClipboardList },
  { href: '/trends', label: msg`Trends`, icon: ChartLine },
  { href: '/report', label: msg`Report`, icon: FileText },
  { href: '/settings', label: msg`Settings`, icon: Settings },
];

export function HomeMenu(): ReactElement {
  const { t } = useLingui();
  const { palette, isShort, isStacked, isSpacious, iconScale, bodyTextSize } = useAppearance();
  const labels = DESTINATIONS.map(({ label }) => t(label));
  const { columnCount, cellWidth } = useFittingColumns(
    isStacked ? 1 : 2,
    estimateMinLineWidth(labels) + TILE_INSET,
  );
  const insetWithIcon = TILE_INSET + ICON_SIZE * iconScale + 3 * SPACE.sm;
  const fitsIconBeside = insetWithIcon + estimateMinLineWidth(labels, bodyTextSize) <= cellWidth;
  const isIconAbove = columnCount > 1 && (isSpacious || (!fitsIconBeside && !isShort));
  const isIconBeside = fitsIconBeside && !isIconAbove;
  const tileStyle = {
    backgroundColor: palette.card,
    borderColor: palette.controlBorder,
    justifyContent: isIconBeside ? 'flex-start' : 'center',
    minHeight: isShort ? 64 : 80,
    paddingVertical: isSpacious ? SPACE.md : SPACE.sm,
  } as const;
  return (
    <ControlGrid columnCount={columnCount}>
      {DESTINATIONS.map(({ href, label, icon }) => (
        <PressTarget
          key={href}
          accessibilityLabel={t(label)}
          onPress={() => router.navigate(href)}
          style={[styles.tile, isIconAbove && styles.columnTile, tileStyle]}
        >
          {(isIconAbove || isIconBeside) && <IconTile icon={icon} size={ICON_SIZE} />}
          <AppText variant="heading" reservedWidth={isIconBeside ? insetWithIcon : TILE_INSET}>
            {t(label)}
          </AppText>
        </PressTarget>
      ))}
    </ControlGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
  columnTile: { flexDirection: 'column', gap: SPACE.xs },
});
