import { useMemo, useState, type ReactElement } from 'react';
import { Heading } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FooterButton } from '../../components/FooterButton';
import { FullScreenDialog } from '../../components/FullScreenDialog';
import { LabeledInput } from '../../components/LabeledInput';
import { useAppearance } from '../../context/appearance';
import { useLogbookState } from '../../context/services';
import { LEVELS } from '../../domain/category';
import { applyFilter, TIMING_FILTERS, type ReadingFilter } from '../../domain/readingFilter';
import { wording } from '../../presentation/wording';

const LEVEL_OPTIONS = [...LEVELS, 'Any'] as const;

interface FindDialogProps {
  initialFilter: ReadingFilter;
  onApply: (filter: ReadingFilter) => void;
  onCancel: () => void;
}

export function FindDialog({ initialFilter, onApply, onCancel }: FindDialogProps): ReactElement {
  const { gap } = useAppearance();
  const timeline = useLogbookState((state) => state.timeline);
  const [filter, setFilter] = useState(initialFilter);
  const matchCount = useMemo(() => applyFilter(timeline, filter).length, [timeline, filter]);
  const text = wording.history;
  return (
    <FullScreenDialog
      title={text.find}
      onCancel={onCancel}
      contentGap={gap}
      footer={
        <FooterButton label={text.formatShowMatches(matchCount)} onPress={() => onApply(filter)} />
      }
    >
      <LabeledInput
        label={text.searchField}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
        onSubmitEditing={() => onApply(filter)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Heading>{wording.form.timingGroup}</Heading>
      <ChoiceGroup
        accessibilityLabel={wording.form.timingGroup}
        options={TIMING_FILTERS}
        selectedOption={filter.timing}
        onSelect={(timing) => setFilter({ ...filter, timing })}
        getLabel={(timing) => (timing === 'Any' ? text.anyTiming : wording.timings[timing])}
      />
      <Heading>{text.levelGroup}</Heading>
      <ChoiceGroup
        accessibilityLabel={text.levelGroup}
        options={LEVEL_OPTIONS}
        selectedOption={filter.level}
        onSelect={(level) => setFilter({ ...filter, level })}
        getLabel={(level) => (level === 'Any' ? text.anyLevel : wording.levels[level])}
      />
    </FullScreenDialog>
  );
}
