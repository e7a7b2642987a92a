import { createContext, use, type ReactElement, type ReactNode } from 'react';

/** The content width of the nearest container. Text fits itself to it without a measuring pass. */
export const AvailableWidthContext = createContext(Infinity);

export function useAvailableWidth(): number {
  return use(AvailableWidthContext);
}

/** Subtracts a container's horizontal padding and borders from the available width. */
export function WidthInset({
  inset,
  children,
}: {
  inset: number;
  children: ReactNode;
}): ReactElement {
  const width = useAvailableWidth() - inset;
  return <AvailableWidthContext value={width}>{children}</AvailableWidthContext>;
}
