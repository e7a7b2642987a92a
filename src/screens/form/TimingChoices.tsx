import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { TIMING_ICONS } from '../../components/timingIcons';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { TIMINGS, type Timing } from '../../domain/reading';
import { getCellWidth } from '../../presentation/metrics';

interface TimingChoicesProps {
  selectedTiming: Timing;
  width: number;
  columnCount: number;
  onSelect: (timing: Timing) => void;
}

export const TimingChoices = memo(function TimingChoices(props: TimingChoicesProps): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  const formatter = useFormatter();
  return (
    <ChoiceGroup
      accessibilityLabel={t`Meal timing`}
      options={TIMINGS}
      selectedOption={props.selectedTiming}
      onSelect={props.onSelect}
      getLabel={(timing) => formatter.formatTiming(timing)}
      getIcon={(timing) => TIMING_ICONS[timing]}
      columnCount={props.columnCount}
      fitWidth={getCellWidth(props.width, props.columnCount, gap)}
    />
  );
});
