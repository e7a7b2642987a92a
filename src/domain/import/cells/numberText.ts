// Longer than any date, time or list of values. It bounds the work of the cell parsers.
const MAX_CELL_LENGTH = 80;
const NUMBER_PATTERN = /^[+-]?\d+([.,]\d*)?(e[+-]?\d+)?$/i;

/** Folds case, full-width digits and special spaces. Returns "" for text too long to be data. */
export function normalizeCell(text: string): string {
  if (text.length > MAX_CELL_LENGTH) return '';
  const plainText = /[^ -~]/.test(text)
    ? text.normalize('NFKC').replace(/[\u200b-\u200f]/g, '')
    : text;
  return plainText.replace(/^'/, '').toLowerCase().trim();
}

/** Accepts a decimal point or a decimal comma. */
export function parseNumber(text: string): number | undefined {
  return NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : undefined;
}
