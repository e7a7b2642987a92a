import type { ReactElement, ReactNode } from 'react';
import { Keypad } from '../../components/Keypad';
import { TwoColumns } from '../../components/TwoColumns';
import { useAppearance } from '../../context/appearance';
import { TimeAndNoteButtons, TimingField } from './DraftFields';
import type { DraftForm } from './useDraftForm';

interface FieldLayoutProps {
  form: DraftForm;
  /** Replaces the keypad when given. */
  explanation: ReactNode;
  onEditTime: () => void;
  onEditNote: () => void;
}

/** Arranges the timing, time, note and keypad for the window and text size. */
export function FieldLayout({
  form,
  explanation,
  ...editHandlers
}: FieldLayoutProps): ReactElement {
  const { isStacked, isLandscapePhone, isWide, isSpacious } = useAppearance();
  const keypad = (
    <Keypad
      hasDecimalKey={form.context.unit === 'mmol'}
      hasTwoRows={isLandscapePhone}
      onKey={form.pressKey}
    />
  );
  const timeAndNoteButtons = (
    <TimeAndNoteButtons
      form={form}
      isExpanded={isSpacious || Boolean(explanation)}
      {...editHandlers}
    />
  );
  const fields = (
    <>
      <TimingField form={form} columnCount={isSpacious && !explanation ? 1 : 2} />
      {timeAndNoteButtons}
    </>
  );

  if (explanation) return <TwoColumns first={explanation} second={fields} />;
  if (!isStacked && !isLandscapePhone) return <TwoColumns first={fields} second={keypad} />;
  // The content scrolls, so the optional fields come last.
  return (
    <>
      <TimingField form={form} columnCount={isWide ? 4 : 2} />
      {keypad}
      {timeAndNoteButtons}
    </>
  );
}
