import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { WidthInset } from '../../components/AvailableWidth';
import { useAppearance } from '../../context/appearance';
import { RADIUS, SPACE, type TextVariant } from '../../presentation/tokens';
import { useHistoryLayout } from './useHistoryLayout';

export function Banner({ style, ...viewProps }: ViewProps): ReactElement {
  const { palette } = useAppearance();
  const padding = useHistoryLayout().isCompact ? SPACE.xs : SPACE.sm;
  return (
    <WidthInset inset={SPACE.lg + padding}>
      <View
        {...viewProps}
        style={[
          styles.banner,
          { paddingVertical: padding, paddingRight: padding, backgroundColor: palette.selected },
          style,
        ]}
      />
    </WidthInset>
  );
}

export function BannerText(props: { children: string; variant?: TextVariant }): ReactElement {
  return <AppText {...props} color={useAppearance().palette.onSelected} />;
}

export function BannerButton(
  props: Pick<ActionButtonProps, 'label' | 'onPress' | 'kind'>,
): ReactElement {
  const { palette } = useAppearance();
  return (
    <WidthInset inset={2 * SPACE.md}>
      <ActionButton {...props} style={[styles.button, { borderColor: palette.controlBorder }]} />
    </WidthInset>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: SPACE.lg, borderRadius: RADIUS.card },
  button: { paddingHorizontal: SPACE.md },
});
