import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../presentation/tokens';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function LoadingIndicator(): ReactElement {
  const { t } = useLingui();
  const message = t`Opening your older readings…`;
  useAnnouncement(message);
  return (
    <View role="status" style={styles.indicator}>
      <AppText isCentered>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingVertical: SPACE.xl },
});
