import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Reading } from '../../domain/reading';
import {
  countWithinTargets,
  getTargetStatus,
  type Targets,
  type TargetStatus,
} from '../../domain/targets';
import type { Formatter } from '../formatter';

const STATUS_LABELS: Record<TargetStatus, MessageDescriptor> = {
  below: msg`Below your target`,
  within: msg`Within your target`,
  above: msg`Above your target`,
};

/** Returns undefined while no targets are set. */
export function describeTargetStatus(
  { valueMgdl, timing }: Pick<Reading, 'valueMgdl' | 'timing'>,
  targets: Targets | null,
  formatter: Formatter,
): string | undefined {
  if (!targets) return undefined;
  return formatter.formatMessage(STATUS_LABELS[getTargetStatus(valueMgdl, timing, targets)]);
}

export function describeTargetShare(
  readings: readonly Reading[],
  targets: Targets,
  formatter: Formatter,
): string {
  const withinCount = countWithinTargets(readings, targets);
  const totalCount = readings.length;
  return formatter.formatMessage(msg`${withinCount} of ${totalCount} within your target`);
}
