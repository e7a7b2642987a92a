import type { ReactElement } from 'react';
import { useAppearance } from '../context/appearance';
import { ActionButton, type ActionButtonProps } from './ActionButton';

/** The main action of a screen. Its height is the same for every label. */
export function FooterButton({ style, ...props }: Omit<ActionButtonProps, 'kind'>): ReactElement {
  const { footerHeight, readableWidth } = useAppearance();
  return (
    <ActionButton
      fitWidth={readableWidth}
      {...props}
      kind="primary"
      style={[{ minHeight: footerHeight }, style]}
    />
  );
}
