import { shallow } from 'zustand/vanilla/shallow';
import { getChangedFields } from '../domain/draft';
import type { Reading, ReadingFields } from '../domain/reading';
import { isMealTiming } from '../domain/timingGuess';
import type { Unit } from '../domain/units';
import type { AppServices } from './appServices';
import { getDeviceSource } from './deviceSource';
import type { Settings } from './settings';

/** A validated form. */
export interface Entry {
  id: string;
  fields: ReadingFields;
  /** Undefined for a new reading. */
  original: Reading | undefined;
  /** Set when the user said that the meter shows this unit. */
  meterUnit: Unit | undefined;
}

/** Never rejects: the reading is already stored, so the save has not failed. */
async function storeSettings(
  { adapters, settings }: AppServices,
  changes: Partial<Settings>,
): Promise<void> {
  const current = settings.store.getState();
  if (shallow(current, { ...current, ...changes })) return;
  await settings
    .updateSettings(changes)
    .catch((error: unknown) => adapters.reportError('entry.storeSettings', error));
}

async function addReading(services: AppServices, { id, fields }: Entry): Promise<void> {
  const source = getDeviceSource(services.adapters);
  await services.commands.addReading({ ...fields, id, source });
  void storeSettings(services, {
    hasTypedReading: true,
    ...(isMealTiming(fields.timing) && { lastTiming: fields.timing }),
  });
}

export async function storeEntry(services: AppServices, entry: Entry): Promise<void> {
  const { original, fields, meterUnit } = entry;
  if (original) {
    const changes = getChangedFields(original, fields);
    if (Object.keys(changes).length > 0) await services.commands.editReading(original, changes);
  } else {
    await addReading(services, entry);
  }
  if (meterUnit) await storeSettings(services, { unitMode: meterUnit });
}
