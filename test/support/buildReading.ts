let sequenceNumber = 0;

export function buildReading(overrides = {}) {
  const takenAt = overrides.takenAt ?? '2027-01-07T12:00:00.000Z';
  sequenceNumber += 1;
  return {
    id: `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`,
    valueMgdl: 112,
    takenAt,
    timing: 'Fasting',
    source: 'phone',
    createdAt: takenAt,
    updatedAt: takenAt,
    deleted: false,
    syncState: 'local',
    ...overrides,
  };
}
