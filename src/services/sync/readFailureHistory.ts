import { subset } from 'd3-array';

/** Decides when a file that cannot be downloaded counts as lost, so that its records are re-sent. */
export class ReadFailureHistory {
  private previousFileIds: readonly string[] = [];
  private hasTreatedFilesAsLost = false;

  /**
   * A failure must repeat first. Failures are then overridden once for each launch, so that a
   * cloud that accepts uploads but fails every download does not fill with duplicates.
   */
  permitReconciliation(failedFileIds: readonly string[]): boolean {
    const isRepeated = subset(failedFileIds, this.previousFileIds);
    this.previousFileIds = failedFileIds;
    if (failedFileIds.length === 0) return true;
    if (!isRepeated || this.hasTreatedFilesAsLost) return false;
    this.hasTreatedFilesAsLost = true;
    return true;
  }
}
