import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ScreenFrame, type ScreenFrameProps } from '../../components/ScreenFrame';
import { MIN_TARGET_SIZE } from '../../presentation/tokens';

interface ImportFrameProps extends Omit<ScreenFrameProps, 'title' | 'leadingAction'> {
  canCancel?: boolean;
}

export function ImportFrame({ canCancel = true, ...frameProps }: ImportFrameProps): ReactElement {
  const { t } = useLingui();
  return (
    <ScreenFrame
      title={t`Bring in readings`}
      isTitleOptional
      contentType="text"
      leadingAction={
        canCancel ? (
          <ActionButton kind="link" label={t`Cancel`} onPress={router.back} />
        ) : (
          <View style={styles.spacer} />
        )
      }
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  spacer: { height: MIN_TARGET_SIZE },
});
