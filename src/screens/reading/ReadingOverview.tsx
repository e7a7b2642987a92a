import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { BackButton } from '../../components/BackButton';
import { ControlGrid } from '../../components/ControlGrid';
import { FooterButton } from '../../components/FooterButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TwoColumns } from '../../components/TwoColumns';
import { useAppearance } from '../../context/appearance';
import { getDraftNoteText, getDraftTimeFields, getDraftTiming } from '../../domain/draft';
import type { Reading } from '../../domain/reading';
import { TimeAndNoteButtons, TimeAndNoteRows } from '../form/TimeAndNoteButtons';
import { TimingChoices } from '../form/TimingChoices';
import type { DraftForm } from '../form/useDraftForm';
import { SourcesButton } from '../SourcesButton';
import { LevelExplanation } from './LevelExplanation';
import { OriginRows } from './OriginRows';
import { ValueCard } from './ValueCard';

interface ReadingOverviewProps {
  form: DraftForm;
  reading: Reading;
  title: string;
  onChangeValue: () => void;
  onDelete: () => void;
}

/** Shows every field of a stored reading, until the user asks for the keypad. */
export function ReadingOverview({
  form,
  reading,
  title,
  onChangeValue,
  onDelete,
}: ReadingOverviewProps): ReactElement {
  const { draft, context, actions } = form;
  const { t } = useLingui();
  const { gap, columnWidth, isShort, isStacked } = useAppearance();
  const editedReading = {
    ...reading,
    ...getDraftTimeFields(draft, context.nowMs),
    timing: getDraftTiming(draft, context),
  };
  return (
    <ScreenFrame
      title={title}
      leadingAction={<BackButton />}
      footer={<FooterButton label={t`Save`} onPress={() => void actions.saveDraft()} />}
      hasTwoColumns
      isCompact
      isTitleOptional
      contentGap={gap}
    >
      <TwoColumns
        first={
          <>
            <ValueCard reading={editedReading} width={columnWidth} onChange={onChangeValue} />
            <LevelExplanation measurement={editedReading} width={columnWidth} />
          </>
        }
        second={
          <>
            <TimingChoices
              selectedTiming={editedReading.timing}
              width={columnWidth}
              columnCount={isStacked ? 1 : 2}
              onSelect={(timing) => actions.updateDraft({ timing })}
            />
            {isShort && !isStacked && getDraftNoteText(draft) === '' ? (
              <TimeAndNoteButtons form={form} width={columnWidth} columnCount={2} />
            ) : (
              <TimeAndNoteRows form={form} />
            )}
            <OriginRows reading={editedReading} />
            <ControlGrid>
              <SourcesButton />
              <ActionButton kind="destructive" icon={Trash} label={t`Delete`} onPress={onDelete} />
            </ControlGrid>
          </>
        }
      />
    </ScreenFrame>
  );
}
