import * as v from 'valibot';

/** The subset of AsyncStorage that both copies implement. Only single-key writes are atomic on iOS. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const STORAGE_KEYS = {
  partitionPrefix: 'tallydrop:readings:',
  quarantinePrefix: 'tallydrop:quarantine:',
  settings: 'tallydrop:settings',
  dataLossSignal: 'tallydrop:data-loss',
  legacyMarkerPrefix: 'tallydrop:exists:',
  legacyCorruptionNotice: 'tallydrop:damage-notice',
} as const;

export type StorageErrorCode = 'unreadable' | 'newerVersion' | 'capacityExceeded';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const versionedJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);

export type VersionedDocument =
  | { status: 'current'; content: Record<string, unknown> }
  | { status: 'newerVersion' }
  | { status: 'malformed' };

export function parseVersionedJson(json: string, supportedVersion: number): VersionedDocument {
  const result = v.safeParse(versionedJsonSchema, json);
  if (!result.success) return { status: 'malformed' };
  const { version, ...content } = result.output;
  return version > supportedVersion ? { status: 'newerVersion' } : { status: 'current', content };
}

export function serializeVersionedJson(content: object, version: number): string {
  return JSON.stringify({ version, ...content });
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, prefix: string): Promise<void> {
  for (const key of await listKeys(storage, prefix)) await storage.removeItem(key);
}
