import { useAppearance } from '../../context/appearance';
import { BORDER_WIDTH } from '../../presentation/tokens';

export function usePanelContentWidth(): number {
  const { readableWidth, gutter } = useAppearance();
  return readableWidth - 2 * (gutter + BORDER_WIDTH);
}
