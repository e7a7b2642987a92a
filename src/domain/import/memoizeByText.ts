/** Tags and row types repeat thousands of times in a file. The cache lives as long as the result. */
export function memoizeByText<Result extends object>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    const result = resultsByText.get(text) ?? compute(text);
    resultsByText.set(text, result);
    return result;
  };
}
