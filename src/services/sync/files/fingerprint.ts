import type { LogRecord } from '../../../domain/reading';
import { hashText } from '../../hashText';

/** Identifies one version of a record, as `<id hash>:<content hash>`. */
export function getFingerprint(record: LogRecord): string {
  const fieldNames = Object.keys(record).filter((name) => name !== 'syncState');
  const content = JSON.stringify(record, fieldNames.sort());
  return `${hashText(record.id).toString(36)}:${hashText(content).toString(36)}`;
}

export function getIdHash(fingerprint: string): string {
  return fingerprint.slice(0, fingerprint.indexOf(':'));
}
