/** `operation` is a constant that names what failed, such as "sync.pullRecords". */
export type ErrorReporter = (operation: string, error: unknown) => void;

// Parsers, schemas and native argument checks quote their input after one of these characters.
const QUOTED_INPUT_PATTERN = /["'`“‘{[][^]*$/;
const NUMBER_PATTERN = /((?:HTTP|status|code) \d+)|\d+/gi;
const STACK_FRAME_PATTERN = /^\s+at .+$/gm;

/** Removes what could be a reading or a note, and keeps status codes. */
function redactMessage(message: string): string {
  return message
    .replace(QUOTED_INPUT_PATTERN, '<redacted>')
    .replace(NUMBER_PATTERN, (_match, statusCode?: string) => statusCode ?? '#');
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `thrown value of type ${typeof error}`;
  const code = 'code' in error ? ` (${String(error.code)})` : '';
  const frames = error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN) ?? [];
  const cause = error.cause === undefined ? [] : [`Caused by ${describeError(error.cause)}`];
  return [`${error.name}${code}: ${redactMessage(error.message)}`, ...frames, ...cause].join('\n');
}

export function createErrorReporter(writeLog: (entry: string) => void): ErrorReporter {
  return (operation, error) => writeLog(`[Tallydrop] ${operation} failed: ${describeError(error)}`);
}
