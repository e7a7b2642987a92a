import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FullScreenDialog } from '../../components/FullScreenDialog';
import { useAppearance } from '../../context/appearance';
import type { TimingFilter } from '../../domain/period';
import { TIMINGS } from '../../domain/reading';
import { TIMING_LABELS } from '../../presentation/messages';
import { scaleTextSize } from '../../presentation/metrics';
import { getLineHeight } from '../../presentation/textFit';
import { BORDER_WIDTH, MIN_TEXT_SIZE } from '../../presentation/tokens';

const OPTIONS: TimingFilter[] = ['Any', ...TIMINGS];
const LABELS: Record<TimingFilter, MessageDescriptor> = { Any: msg`All timings`, ...TIMING_LABELS };
const PHONE_COLUMN_COUNT = 3;

interface TimingChoicesProps {
  timing: TimingFilter;
  onSelect: (timing: TimingFilter) => void;
}

function TimingRadios({
  timing,
  onSelect,
  columnCount,
}: TimingChoicesProps & { columnCount: number }): ReactElement {
  const { t } = useLingui();
  return (
    <ChoiceGroup
      accessibilityLabel={t`Meal timing`}
      options={OPTIONS}
      selectedOption={timing}
      onSelect={onSelect}
      getLabel={(option) => t(LABELS[option])}
      columnCount={columnCount}
    />
  );
}

function CollapsedTimingChoices({ timing, onSelect }: TimingChoicesProps): ReactElement {
  const { t } = useLingui();
  const { fullWidth } = useAppearance();
  const [isOpen, setIsOpen] = useState(false);
  const selectAndClose = (option: TimingFilter): void => {
    onSelect(option);
    setIsOpen(false);
  };
  return (
    <>
      <ActionButton
        kind="tinted"
        label={t(LABELS[timing])}
        icon={ChevronDown}
        isIconLast
        fitWidth={fullWidth}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FullScreenDialog title={t`Meal timing`} onCancel={() => setIsOpen(false)}>
          <TimingRadios timing={timing} onSelect={selectAndClose} columnCount={1} />
        </FullScreenDialog>
      )}
    </>
  );
}

/** Collapses to one button where a label that wraps beside its tick would make its row taller. */
export function TimingChoices(props: TimingChoicesProps): ReactElement {
  const { isNarrow, isWide, textScale, controlHeight } = useAppearance();
  const lineHeight = getLineHeight(scaleTextSize(MIN_TEXT_SIZE, textScale));
  const fitsTwoLines = 2 * (lineHeight + BORDER_WIDTH) <= controlHeight;
  if (isNarrow || !fitsTwoLines) return <CollapsedTimingChoices {...props} />;
  return <TimingRadios {...props} columnCount={isWide ? OPTIONS.length : PHONE_COLUMN_COUNT} />;
}
