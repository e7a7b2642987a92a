import { useLingui } from '@lingui/react/macro';
import { range } from 'd3-array';
import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useFormatter } from '../../context/formatter';
import {
  parseBirthDate,
  toBirthDateFields,
  type BirthDateFields,
} from '../../domain/birthDateInput';
import { toIsoDate } from '../../domain/isoDate';
import {
  isNameWithinLimit,
  MAX_NAME_LENGTH,
  normalizeName,
  type PatientDetails,
} from '../../domain/reportPreferences';
import type { Formatter } from '../../presentation/formatter';
import { BIRTH_DATE_ERROR_MESSAGES } from './BirthDateInput';

interface PatientFields extends BirthDateFields {
  name: string;
}

interface PatientForm {
  fields: PatientFields;
  updateFields: (changes: Partial<PatientFields>) => void;
  isDirty: boolean;
  /** Valid only while `validationMessage` is undefined. */
  details: PatientDetails;
  validationMessage: string | undefined;
}

function listMonthNames(formatter: Formatter): string[] {
  return range(12).map((monthIndex) =>
    formatter.formatDate(new Date(2000, monthIndex, 15).getTime(), 'month'),
  );
}

export function usePatientForm(storedDetails: PatientDetails): PatientForm {
  const { t } = useLingui();
  const formatter = useFormatter();
  const storedFields = {
    name: storedDetails.patientName ?? '',
    ...toBirthDateFields(storedDetails.birthDate),
  };
  const [fields, setFields] = useState(storedFields);

  const name = normalizeName(fields.name);
  const today = toIsoDate(formatter.todayStartMs);
  const { birthDate, error } = parseBirthDate(fields, today, listMonthNames(formatter));
  const validationMessage = isNameWithinLimit(name)
    ? error && t(BIRTH_DATE_ERROR_MESSAGES[error])
    : t`The name is too long. Use at most ${MAX_NAME_LENGTH} characters.`;
  return {
    fields,
    updateFields: (changes) => setFields({ ...fields, ...changes }),
    isDirty: !shallow(fields, storedFields),
    details: { patientName: name || undefined, birthDate },
    validationMessage,
  };
}
