import { useCallback, useState, type ReactElement } from 'react';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FooterButton } from '../../components/FooterButton';
import { FullScreenDialog } from '../../components/FullScreenDialog';
import { HardwareKeyListener } from '../../components/HardwareKeyListener';
import { Keypad } from '../../components/Keypad';
import { Notice } from '../../components/Notice';
import { TwoColumns } from '../../components/TwoColumns';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import {
  createTimeDraft,
  getDraftMeridiem,
  isRepeatedTime,
  resolveTimeDraft,
  selectMeridiem,
  OCCURRENCES,
  type TimeDraft,
  type TimeError,
} from '../../domain/timeDraft';
import { applyTimeKey, MERIDIEMS } from '../../domain/timeInput';
import { getDayStartMs } from '../../domain/timeline';
import type { KeypadKey } from '../../domain/valueInput';
import { MIN_TARGET_SIZE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { DayField } from './DayField';
import { TimeDisplay } from './TimeDisplay';
import { useScrollToError } from './useScrollToError';

interface TimeEditorProps {
  initialMs: number;
  /** Not called when the user touches no field. */
  onChange: (takenAtMs: number) => void;
  onClose: () => void;
}

export function TimeEditor({ initialMs, onChange, onClose }: TimeEditorProps): ReactElement {
  const { getNowMs } = useServices().adapters;
  const { uses24HourClock } = useFormatter().region;
  const { gap } = useAppearance();
  const [initialDraft] = useState(() => createTimeDraft(initialMs, uses24HourClock));
  const [draft, setDraft] = useState(initialDraft);
  const [failure, setFailure] = useState<{ draft: TimeDraft; error: TimeError }>();
  const scrollRef = useScrollToError(failure);
  const error = failure?.draft === draft ? failure.error : undefined;
  const text = wording.timeEditor;

  const changeDay = useCallback(
    (dayMs: number) => setDraft((current) => ({ ...current, dayStartMs: getDayStartMs(dayMs) })),
    [],
  );
  const pressKey = (key: KeypadKey): void =>
    setDraft((current) => ({ ...current, digits: applyTimeKey(current.digits ?? '', key) }));

  const submitDraft = (): void => {
    const resolution = resolveTimeDraft(draft, getNowMs());
    if ('error' in resolution) return setFailure({ draft, ...resolution });
    if (draft !== initialDraft) onChange(resolution.takenAtMs);
    onClose();
  };

  return (
    <FullScreenDialog
      title={text.title}
      onCancel={onClose}
      pinnedContent={<TimeDisplay draft={draft} hasError={error !== undefined} />}
      footer={<FooterButton label={wording.done} onPress={submitDraft} />}
      hasTwoColumns
      isCompact
      contentGap={gap}
      scrollRef={scrollRef}
    >
      {error && <Notice message={text.errors[error]} />}
      {isRepeatedTime(draft) && (
        <Notice role="status" message={text.repeatedTime}>
          <ChoiceGroup
            accessibilityLabel={text.repeatedTime}
            options={OCCURRENCES}
            selectedOption={draft.occurrence}
            onSelect={(occurrence) => setDraft({ ...draft, occurrence })}
            getLabel={(occurrence) => text.occurrences[occurrence]}
          />
        </Notice>
      )}
      <TwoColumns
        first={<DayField dayStartMs={draft.dayStartMs} onChange={changeDay} />}
        second={
          <>
            <Keypad hasDecimalKey={false} onKey={pressKey} />
            {draft.meridiem && (
              <ChoiceGroup
                accessibilityLabel={text.meridiemGroup}
                options={MERIDIEMS}
                minCellWidth={MIN_TARGET_SIZE}
                selectedOption={getDraftMeridiem(draft)}
                onSelect={(meridiem) => setDraft(selectMeridiem(draft, meridiem))}
                getLabel={(meridiem) => wording.meridiems[meridiem]}
              />
            )}
          </>
        }
      />
      <HardwareKeyListener onKey={pressKey} onEnter={submitDraft} onEscape={onClose} />
    </FullScreenDialog>
  );
}
