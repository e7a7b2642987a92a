import type { ReactElement } from 'react';
import { useAppearance } from '../context/appearance';
import { MIN_TARGET_SIZE } from '../presentation/tokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';

const WINDOW_HEIGHT_FRACTION = 0.08;

/** The main action of a screen. It grows with the window. */
export function FooterButton(props: Omit<ActionButtonProps, 'kind' | 'style'>): ReactElement {
  const { windowHeight } = useAppearance();
  const minHeight = Math.max(MIN_TARGET_SIZE, Math.round(windowHeight * WINDOW_HEIGHT_FRACTION));
  return <ActionButton {...props} kind="primary" style={{ minHeight }} />;
}
