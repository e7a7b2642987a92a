import { useFormatter } from '../../context/formatter';
import { useSettings } from '../../context/services';
import type { Reading } from '../../domain/reading';
import { describeTargetStatus } from '../../presentation/statistics/targetDescriptions';

/** For example "Within your target". Returns undefined while no targets are set. */
export function useTargetStatusText(
  reading: Pick<Reading, 'valueMgdl' | 'timing'>,
): string | undefined {
  const targets = useSettings((settings) => settings.targets);
  return describeTargetStatus(reading, targets, useFormatter());
}
