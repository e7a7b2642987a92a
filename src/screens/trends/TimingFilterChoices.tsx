import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FullScreenDialog } from '../../components/FullScreenDialog';
import { useAppearance } from '../../context/appearance';
import type { TimingFilter } from '../../domain/period';
import { TIMINGS } from '../../domain/reading';
import { TIMING_LABELS } from '../../presentation/messages';
import { estimateTextWidth } from '../../presentation/textFit';
import { SPACE } from '../../presentation/tokens';

const OPTIONS: TimingFilter[] = ['Any', ...TIMINGS];
const LABELS: Record<TimingFilter, MessageDescriptor> = { ...TIMING_LABELS, Any: msg`All timings` };
const SHORT_LABELS = { ...TIMING_LABELS, Any: msg({ message: 'All', context: 'meal timings' }) };
/** The width of a choice besides its label: the tick, the padding and the border. */
const CHOICE_INSET = 38;

interface TimingFilterChoicesProps {
  timing: TimingFilter;
  onSelect: (timing: TimingFilter) => void;
}

/** Every choice reserves the width of the tick, so that selecting one moves nothing. */
function InlineChoices({ timing, onSelect }: TimingFilterChoicesProps): ReactElement {
  const { t } = useLingui();
  const { gap, bodyTextSize, iconScale } = useAppearance();
  return (
    <View role="radiogroup" aria-label={t`Meal timing`} style={[styles.choices, { gap }]}>
      {OPTIONS.map((option) => {
        const label = t(SHORT_LABELS[option]);
        const isSelected = option === timing;
        const width = estimateTextWidth(label, bodyTextSize) + CHOICE_INSET * iconScale;
        return (
          <ActionButton
            key={option}
            role="radio"
            isChecked={isSelected}
            kind={isSelected ? 'selected' : 'tinted'}
            icon={isSelected ? Check : undefined}
            label={label}
            accessibilityLabel={t(LABELS[option])}
            onPress={() => onSelect(option)}
            style={{ width, flexGrow: 1 }}
          />
        );
      })}
    </View>
  );
}

function CollapsedChoices({ timing, onSelect }: TimingFilterChoicesProps): ReactElement {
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
          <ChoiceGroup
            accessibilityLabel={t`Meal timing`}
            options={OPTIONS}
            selectedOption={timing}
            onSelect={selectAndClose}
            getLabel={(option) => t(LABELS[option])}
            columnCount={1}
          />
        </FullScreenDialog>
      )}
    </>
  );
}

/** Collapses to one button where the choices would push the figures out of view. */
export const TimingFilterChoices = memo(function TimingFilterChoices(
  props: TimingFilterChoicesProps,
): ReactElement {
  const { isNarrow, isWide } = useAppearance();
  if (isNarrow && !isWide) return <CollapsedChoices {...props} />;
  return <InlineChoices {...props} />;
});

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: SPACE.xs },
});
