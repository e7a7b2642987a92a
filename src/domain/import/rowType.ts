import { parseMark } from './cells/timingText';
import type { BlockLayout } from './layout/blockLayout';
import { namesGlucose } from './layout/columns';
import { getCellText, type ExclusionReason, type SourceRow } from './sourceRow';
import { hasAnyConcept, type TextAnalysis } from './vocabulary/textAnalysis';

function namesControlTest(words: TextAnalysis): boolean {
  return hasAnyConcept(words, 'control', 'controlSolution');
}

/** Recognizes rows whose number is a control test, a sensor value, a dose, food or an average. */
export function findRowTypeExclusion(
  row: SourceRow,
  block: BlockLayout,
  analyzeText: (text: string) => TextAnalysis,
): ExclusionReason | undefined {
  const analyzeCell = (column: { index: number }): TextAnalysis =>
    analyzeText(getCellText(row, column));

  const isControlTest =
    block.marks.some((mark) => namesControlTest(mark.words) && parseMark(getCellText(row, mark))) ||
    block.types.some(({ column }) => namesControlTest(analyzeCell(column))) ||
    block.sources.some(({ notes }) =>
      notes
        .map(analyzeCell)
        .some((words) => !words.hasUnknownWords && hasAnyConcept(words, 'controlSolution')),
    );
  if (isControlTest) return 'controlTest';

  for (const words of block.texts.map(analyzeCell)) {
    if (words.hasUnknownWords) continue;
    if (namesControlTest(words)) return 'controlTest';
    if (hasAnyConcept(words, 'summary') && !hasAnyConcept(words, 'before', 'after'))
      return 'summary';
  }

  const hasGlucoseHeading = block.sources.some(({ value }) =>
    hasAnyConcept(value.words, 'glucose'),
  );
  for (const type of block.types) {
    const words = analyzeCell(type.column);
    if (hasAnyConcept(words, 'sensor')) return 'sensorValue';
    if (hasGlucoseHeading || hasAnyConcept(words, 'before', 'after')) continue;
    if (hasAnyConcept(words, 'other')) return 'otherMeasurement';
    // Where some rows say "BG", an unknown code such as "M" is something else.
    const isUnknownCode = getCellText(row, type.column) !== '' && words.concepts.size === 0;
    const hasUnitHeading = block.sources.some(({ value }) => namesGlucose(value));
    if (type.namesGlucose && isUnknownCode && !hasUnitHeading) return 'otherMeasurement';
  }

  const unitText = getCellText(row, block.unit);
  return unitText !== '' && !analyzeText(unitText).unit ? 'otherMeasurement' : undefined;
}
