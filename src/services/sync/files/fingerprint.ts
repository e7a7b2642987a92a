import type { LogRecord } from '../../../domain/reading';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
// Avoids a global lookup for each character.
const { imul } = Math;

/** 32-bit FNV-1a over UTF-16 code units, in base 36. Stored cursors depend on its output. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

/** Identifies one version of a record, as `<id hash>:<content hash>`. */
export function getFingerprint(record: LogRecord): string {
  const fieldNames = Object.keys(record).filter((name) => name !== 'syncState');
  return `${hashText(record.id)}:${hashText(JSON.stringify(record, fieldNames.sort()))}`;
}

export function getIdHash(fingerprint: string): string {
  return fingerprint.slice(0, fingerprint.indexOf(':'));
}
