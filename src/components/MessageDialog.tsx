import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { DialogFrame, type DialogContentProps } from './DialogFrame';

/** Shows an error or a result in full, without moving any control. */
export function MessageDialog(props: DialogContentProps & { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  return <DialogFrame {...props} buttons={[{ label: t`OK`, onPress: props.onClose }]} />;
}
