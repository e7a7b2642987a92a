import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { RADIUS, SPACE } from '../../presentation/tokens';

interface ActionBannerProps {
  title: string;
  detail?: string;
  actionLabel: string;
  onAction: () => void;
}

export function ActionBanner({
  title,
  detail,
  actionLabel,
  onAction,
}: ActionBannerProps): ReactElement {
  const { palette, isStacked } = useAppearance();
  useAnnouncement(`${title}. ${detail ?? ''}`);
  return (
    <View style={[styles.banner, !isStacked && layout.row, { backgroundColor: palette.selected }]}>
      <View role="status" style={[styles.text, !isStacked && layout.fill]}>
        <AppText variant="label" color={palette.onSelected}>
          {title}
        </AppText>
        {detail !== undefined && <AppText color={palette.onSelected}>{detail}</AppText>}
      </View>
      <ActionButton label={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.card },
  text: { paddingLeft: SPACE.sm },
  action: { paddingHorizontal: SPACE.md },
});
