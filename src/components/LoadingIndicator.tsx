import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../presentation/tokens';
import { wording } from '../presentation/wording';
import { AppText } from './AppText';

export function LoadingIndicator(): ReactElement {
  return (
    <View role="status" style={styles.indicator}>
      <AppText isCentered>{wording.loading}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingVertical: SPACE.xl },
});
