import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FooterButton } from '../../../components/FooterButton';
import { layout } from '../../../components/layoutStyles';
import { useAppearance } from '../../../context/appearance';
import { useFormatter } from '../../../context/formatter';
import { listPossibleTimes, type TimeDraft } from '../../../domain/timeDraft';
import { getMeridiem, MERIDIEMS, type Meridiem } from '../../../domain/timeInput';
import { MERIDIEM_LABELS } from '../../../presentation/messages';
import { getCellWidth } from '../../../presentation/metrics';

interface FinishButtonsProps {
  draft: TimeDraft;
  onSubmit: (meridiem?: Meridiem) => void;
}

function MeridiemButton({
  draft,
  meridiem,
  onSubmit,
}: FinishButtonsProps & { meridiem: Meridiem }): ReactElement {
  const { t } = useLingui();
  const { fullWidth, gap, isStacked } = useAppearance();
  const formatter = useFormatter();
  const possibleTimes = listPossibleTimes(draft);
  const matchingTime = possibleTimes.find((candidate) => getMeridiem(candidate) === meridiem);
  const time = matchingTime && formatter.formatTimeOfDay(matchingTime);
  const shortLabel = t(MERIDIEM_LABELS[meridiem]);
  const fullLabel = time === undefined ? shortLabel : t`Use ${time}`;
  return (
    <FooterButton
      label={isStacked ? shortLabel : fullLabel}
      accessibilityLabel={fullLabel}
      textVariant="heading"
      fitWidth={getCellWidth(fullWidth, MERIDIEMS.length, gap)}
      // With invalid digits, both stay enabled so that a press explains the problem.
      isDisabled={possibleTimes.length > 0 && !matchingTime}
      onPress={() => onSubmit(meridiem)}
      style={layout.fill}
    />
  );
}

/** On a 12-hour clock, choosing AM or PM is what finishes the editor, so it is never guessed. */
export function FinishButtons(props: FinishButtonsProps): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  if (props.draft.uses24HourClock)
    return <FooterButton label={t`Done`} onPress={() => props.onSubmit()} />;
  return (
    <View style={[styles.row, { gap }]}>
      {MERIDIEMS.map((meridiem) => (
        <MeridiemButton key={meridiem} {...props} meridiem={meridiem} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
