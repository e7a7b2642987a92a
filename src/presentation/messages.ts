import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Level } from '../domain/category';
import type { Timing } from '../domain/reading';
import type { Meridiem } from '../domain/timeInput';
import type { Unit } from '../domain/units';

export const APP_NAME = 'Tallydrop';

/** The same in every language. */
export const UNIT_SYMBOLS: Record<Unit, string> = { mgdl: 'mg/dL', mmol: 'mmol/L' };

export const UNIT_NAMES: Record<Unit, MessageDescriptor> = {
  mgdl: msg`milligrams per deciliter`,
  mmol: msg`millimoles per liter`,
};

export const TIMING_LABELS: Record<Timing, MessageDescriptor> = {
  Fasting: msg`Fasting`,
  BeforeMeal: msg`Before Meal`,
  AfterMeal: msg`After Meal`,
  Bedtime: msg`Bedtime`,
};

export const LEVEL_LABELS: Record<Level, MessageDescriptor> = {
  Low: msg`Low`,
  Normal: msg`Normal`,
  PreDiabetic: msg`Pre-Diabetic`,
  Diabetic: msg`Diabetic`,
};

export const MERIDIEM_LABELS: Record<Meridiem, MessageDescriptor> = { AM: msg`AM`, PM: msg`PM` };
