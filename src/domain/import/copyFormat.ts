/** The columns after the visible ones. Their headings are the same in every language. */
export const TECHNICAL_HEADINGS = [
  'tallydrop_id',
  'taken_at',
  'utc_offset_minutes',
  'shown_offset_minutes',
  'value_mgdl',
  'timing_code',
  'source',
  'created_at',
  'updated_at',
] as const;

export type TechnicalCells = Record<(typeof TECHNICAL_HEADINGS)[number], string>;

const TEXT_PREFIX = "'";
/** What a spreadsheet would run as a formula, trim, or convert to a number, date or boolean. */
const CONVERTIBLE_NOTE_PATTERNS = [
  /^[=+\-@＝＋－＠#'\s]/,
  /\s$/,
  /^[\d\s.,:/%()$€£+-]+(e[+-]?\d+|[ap]m?)?$/i,
  /^(true|false)$/i,
];

function isConvertibleNote(note: string): boolean {
  return CONVERTIBLE_NOTE_PATTERNS.some((pattern) => pattern.test(note));
}

export function escapeNote(note: string): string {
  return isConvertibleNote(note) ? TEXT_PREFIX + note : note;
}

/** Excel keeps the prefix when it saves the file again, and Sheets removes it. */
export function unescapeNote(cell: string): string {
  const text = cell.trimStart();
  const isEscaped = text.startsWith(TEXT_PREFIX) && isConvertibleNote(text.slice(1));
  return isEscaped ? text.slice(1) : text.trimEnd();
}
