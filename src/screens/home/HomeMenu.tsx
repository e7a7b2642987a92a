import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ControlGrid } from '../../components/ControlGrid';
import { IconTile } from '../../components/Icon';
import { PressTarget } from '../../components/PressTarget';
import { useAppearance } from '../../context/appearance';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';

const DESTINATIONS = [
  { href: '/history', label: wording.history.title, icon: ClipboardList },
  { href: '/trends', label: wording.trends.title, icon: ChartLine },
  { href: '/report', label: wording.report.title, icon: FileText },
  { href: '/settings', label: wording.settings.title, icon: Settings },
];

export function HomeMenu(): ReactElement {
  const { palette, isStacked, gutter } = useAppearance();
  const tileStyle = {
    backgroundColor: palette.card,
    borderColor: palette.controlBorder,
    padding: gutter - SPACE.xs,
  };
  return (
    <ControlGrid>
      {DESTINATIONS.map(({ href, label, icon }) => (
        <PressTarget
          key={href}
          accessibilityLabel={label}
          onPress={() => router.navigate(href)}
          style={[styles.tile, isStacked && styles.stackedTile, tileStyle]}
        >
          <IconTile icon={icon} />
          <AppText variant="heading">{label}</AppText>
        </PressTarget>
      ))}
    </ControlGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
  stackedTile: { flexDirection: 'row', gap: SPACE.md },
});
