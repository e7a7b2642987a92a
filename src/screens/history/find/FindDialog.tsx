import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState, type ReactElement } from 'react';
import { FooterButton } from '../../../components/FooterButton';
import { FullScreenDialog } from '../../../components/FullScreenDialog';
import { LabeledInput } from '../../../components/LabeledInput';
import { TIMING_ICONS } from '../../../components/timingIcons';
import { useAppearance } from '../../../context/appearance';
import { useFormatter } from '../../../context/formatter';
import { LEVELS } from '../../../domain/category';
import { TIMINGS } from '../../../domain/reading';
import { applyFilter, type ReadingFilter } from '../../../domain/readingFilter';
import type { Timeline } from '../../../domain/timeline';
import type { Palette } from '../../../presentation/tokens';
import { FilterChoices, type ChipStyle } from './FilterChoices';

const TIMING_OPTIONS = [...TIMINGS, 'Any'] as const;
const LEVEL_OPTIONS = [...LEVELS, 'Any'] as const;

function getNeutralChipStyle({ text, card, controlBorder, tint, link }: Palette): ChipStyle {
  return { foreground: text, fill: card, border: controlBorder, badgeFill: tint, iconColor: link };
}

function getTimingChipStyle(timing: ReadingFilter['timing'], palette: Palette): ChipStyle {
  return { ...getNeutralChipStyle(palette), icon: timing === 'Any' ? Clock : TIMING_ICONS[timing] };
}

function getLevelChipStyle(level: ReadingFilter['level'], palette: Palette): ChipStyle {
  const neutralStyle = getNeutralChipStyle(palette);
  if (level === 'Any') return { ...neutralStyle, icon: Layers };
  if (level === 'Low') {
    // Only the badge is solid: a solid chip would look selected.
    const { low, onLow } = palette;
    return { ...neutralStyle, border: low, badgeFill: low, icon: ArrowDown, iconColor: onLow };
  }
  const { foreground, fill, border, mark } = palette.categories[level];
  return { foreground, fill, border, badgeFill: mark };
}

interface FindDialogProps {
  timeline: Timeline;
  initialFilter: ReadingFilter;
  onApply: (filter: ReadingFilter) => void;
  onCancel: () => void;
}

export function FindDialog({
  timeline,
  initialFilter,
  onApply,
  onCancel,
}: FindDialogProps): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  const formatter = useFormatter();
  const [filter, setFilter] = useState(initialFilter);
  const count = useMemo(() => applyFilter(timeline, filter).length, [timeline, filter]);
  return (
    <FullScreenDialog
      title={t`Find`}
      onCancel={onCancel}
      contentGap={gap}
      footer={
        <FooterButton
          label={t`${plural(count, { one: 'Show # reading', other: 'Show # readings' })}`}
          onPress={() => onApply(filter)}
        />
      }
    >
      <LabeledInput
        label={t`Words in the note`}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
        onSubmitEditing={() => onApply(filter)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FilterChoices
        heading={t`Meal timing`}
        options={TIMING_OPTIONS}
        selectedOption={filter.timing}
        onSelect={(timing) => setFilter({ ...filter, timing })}
        getLabel={(timing) => (timing === 'Any' ? t`Any timing` : formatter.formatTiming(timing))}
        getChipStyle={getTimingChipStyle}
      />
      <FilterChoices
        heading={t`Category`}
        options={LEVEL_OPTIONS}
        selectedOption={filter.level}
        onSelect={(level) => setFilter({ ...filter, level })}
        getLabel={(level) => (level === 'Any' ? t`Any category` : formatter.formatLevel(level))}
        getChipStyle={getLevelChipStyle}
      />
    </FullScreenDialog>
  );
}
