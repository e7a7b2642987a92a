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
import { ControlGrid } from '../../components/ControlGrid';
import { IconTile } from '../../components/Icon';
import { PressTarget } from '../../components/PressTarget';
import { useAppearance } from '../../context/appearance';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../presentation/tokens';

const DESTINATIONS = [
  { href: '/history', label: msg`History`, icon: ClipboardList },
  { href: '/trends', label: msg`Trends`, icon: ChartLine },
  { href: '/report', label: msg`Report`, icon: FileText },
  { href: '/settings', label: msg`Settings`, icon: Settings },
];

export function HomeMenu(): ReactElement {
  const { t } = useLingui();
  const { palette, isNarrow, isShort, isStacked, isSpacious } = useAppearance();
  const tileStyle = {
    backgroundColor: palette.card,
    borderColor: palette.controlBorder,
    minHeight: isShort ? 64 : 80,
  };
  return (
    <ControlGrid>
      {DESTINATIONS.map(({ href, label, icon }) => (
        <PressTarget
          key={href}
          accessibilityLabel={t(label)}
          onPress={() => router.navigate(href)}
          style={[styles.tile, isSpacious && !isStacked && styles.spaciousTile, tileStyle]}
        >
          {(!isNarrow || isStacked) && <IconTile icon={icon} size={24} />}
          <AppText variant="heading">{t(label)}</AppText>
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
    padding: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
  spaciousTile: { flexDirection: 'column', gap: SPACE.xs, padding: SPACE.md },
});
