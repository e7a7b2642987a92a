import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ScreenFrame, type ScreenFrameProps } from '../../components/ScreenFrame';

/** Pass null as `leadingAction` once there is nothing left to cancel. */
export function ImportFrame(props: Omit<ScreenFrameProps, 'title'>): ReactElement {
  const { t } = useLingui();
  return (
    <ScreenFrame
      title={t`Bring in readings`}
      isTitleOptional
      contentType="text"
      leadingAction={<ActionButton kind="link" label={t`Cancel`} onPress={router.back} />}
      {...props}
    />
  );
}
