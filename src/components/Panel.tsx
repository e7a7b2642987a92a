import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppearance } from '../context/appearance';
import { BORDER_WIDTH, RADIUS, SPACE } from '../presentation/tokens';
import { Heading } from './AppText';
import { WidthInset } from './AvailableWidth';
import { GradientFill } from './GradientFill';
import { IconRow } from './IconRow';

export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const { palette, gutter } = useAppearance();
  const colors = { backgroundColor: palette.card, borderColor: palette.hairline };
  return (
    <WidthInset inset={2 * (gutter + BORDER_WIDTH)}>
      <View {...viewProps} style={[styles.panel, colors, { padding: gutter }, style]} />
    </WidthInset>
  );
}

interface TitledPanelProps {
  title: string;
  icon: LucideIcon;
  children: ReactNode;
}

export function TitledPanel({ title, icon, children }: TitledPanelProps): ReactElement {
  const { palette, gutter } = useAppearance();
  const edgeToEdge = { marginTop: -gutter, marginHorizontal: -gutter, paddingHorizontal: gutter };
  return (
    <Panel style={styles.clipped}>
      <GradientFill colors={palette.action} style={[styles.titleBar, edgeToEdge]}>
        <IconRow icon={icon} color={palette.onAction}>
          <Heading color={palette.onAction}>{title}</Heading>
        </IconRow>
      </GradientFill>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, borderWidth: BORDER_WIDTH, gap: SPACE.sm },
  clipped: { overflow: 'hidden' },
  titleBar: {
    paddingVertical: SPACE.sm,
    marginBottom: SPACE.xs,
  },
});
