import type { Unit } from '../units';
import type { CalendarDate, DateOrder } from './cells/dateText';
import type { FileUnit } from './fileUnit';

export interface ColumnSummary {
  index: number;
  heading: string;
  examples: string[];
}

/** What the file cannot settle. `id` identifies a question across runs of the reader. */
export type Question = { id: string } & (
  | { kind: 'valueColumn'; options: (ColumnSummary | 'all')[] }
  | { kind: 'extraColumn'; column: ColumnSummary; options: boolean[] }
  | { kind: 'person'; options: string[] }
  | { kind: 'unit'; label: Unit | undefined; examples: number[]; options: readonly FileUnit[] }
  | { kind: 'dateOrder'; text: string; options: { order: DateOrder; date: CalendarDate }[] }
  | { kind: 'year'; date: CalendarDate; options: number[] }
  | { kind: 'isSensor'; options: boolean[] }
  | { kind: 'restoreDeleted'; count: number; options: boolean[] }
);

/** The index of the chosen option, by question id. */
export type Answers = Readonly<Record<string, number>>;

/** Stops the reader, which the caller runs again once it has the answer. */
export class UnansweredQuestionError extends Error {
  constructor(readonly question: Question) {
    super(`No answer for a question of kind ${question.kind}`);
  }
}

/** Returns the chosen option, or throws UnansweredQuestionError. */
export function requireAnswer<Asked extends Question>(
  answers: Answers,
  question: Asked,
): Asked['options'][number] {
  const option = question.options[answers[question.id] ?? -1];
  if (option === undefined) throw new UnansweredQuestionError(question);
  return option;
}
