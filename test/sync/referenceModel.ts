export const DELETED = 'deleted';

/** Every simulated edit writes a unique note, so the content identifies a live version. */
export function getContent(record) {
  if (!record || record.purged || record.deleted) return DELETED;
  return `${record.valueMgdl} ${record.note}`;
}

/**
 * Predicts the final logbook from the user's actions, without the sync code. An action replaces
 * the version that it was applied to, whatever the clocks say. Among concurrent actions the latest
 * timestamp wins, and a deletion wins a tie.
 */
export class ReferenceModel {
  versionsById = new Map();

  addVersion(id, content, updatedAt, baseRecord) {
    const isBase = (version) =>
      version.content === getContent(baseRecord) &&
      (version.content !== DELETED || version.updatedAt === baseRecord.updatedAt);
    const concurrent = (this.versionsById.get(id) ?? []).filter((version) => !isBase(version));
    this.versionsById.set(id, [...concurrent, { content, updatedAt }]);
  }

  getAcceptedContents(id) {
    const versions = this.versionsById.get(id);
    const latestMs = Math.max(...versions.map((version) => Date.parse(version.updatedAt)));
    const contents = versions
      .filter((version) => Date.parse(version.updatedAt) === latestMs)
      .map((version) => version.content);
    return contents.includes(DELETED) ? [DELETED] : contents;
  }

  /** `rawJson` is everything stored on the devices and in the cloud. */
  findViolations(logbooks, rawJson) {
    const violations = { missing: [], restored: [], diverged: [], unpurged: [] };
    const storedContent = (rawJson.match(/\{[^{}]*"valueMgdl"[^{}]*\}/g) ?? []).join();
    for (const id of this.versionsById.keys()) {
      const accepted = this.getAcceptedContents(id);
      const isDeleted = accepted.includes(DELETED);
      const contents = logbooks.map((logbook) => getContent(logbook.getRecord(id)));
      if (contents.some((content) => !accepted.includes(content))) {
        violations[isDeleted ? 'restored' : 'missing'].push(id);
      }
      if (new Set(contents).size > 1) violations.diverged.push(id);
      if (isDeleted && storedContent.includes(`"${id}"`)) violations.unpurged.push(id);
    }
    return violations;
  }
}
