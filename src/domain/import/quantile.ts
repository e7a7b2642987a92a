import { quantileSorted, sort } from 'd3-array';

/** d3's `quantile` passes a generator to `Float64Array.from`, which Hermes can treat as empty. */
export function getQuantile(numbers: readonly number[], fraction: number): number | undefined {
  return quantileSorted(sort(numbers), fraction);
}

export function getMedian(numbers: readonly number[]): number | undefined {
  return getQuantile(numbers, 0.5);
}
