import type { PlatformAdapters } from './platformAdapters';

const MIN_TABLET_SIDE = 600;

export function getDeviceSource(
  adapters: Pick<PlatformAdapters, 'getScreenSize'>,
): 'phone' | 'tablet' {
  const { width, height } = adapters.getScreenSize();
  return Math.min(width, height) >= MIN_TABLET_SIDE ? 'tablet' : 'phone';
}
