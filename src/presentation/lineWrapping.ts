/**
 * Counts the lines of one paragraph that wraps at spaces. A word wider than `lineWidth` breaks
 * between characters, and fills `brokenLineWidth` of each line that it spans.
 */
export function countWrappedLines(
  paragraph: string,
  measureText: (text: string) => number,
  lineWidth: number,
  brokenLineWidth = lineWidth,
): number {
  const spaceWidth = measureText(' ');
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of paragraph.split(/[ \t]+/)) {
    const wordWidth = measureText(word);
    if (spaceWidth + wordWidth <= remainingWidth) {
      remainingWidth -= spaceWidth + wordWidth;
    } else {
      lineCount += wordWidth <= lineWidth ? 1 : Math.ceil(wordWidth / brokenLineWidth);
      remainingWidth = lineWidth - wordWidth;
    }
  }
  return lineCount;
}
