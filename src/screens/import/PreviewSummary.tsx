import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { LargeNumber, SuffixedNumber } from '../../components/ReadingValue';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { countChanges } from '../../domain/import/importPlan';
import type { Change } from '../../domain/import/importPlanner';
import { toValueText, UNITS } from '../../domain/units';
import { UNIT_SYMBOLS } from '../../presentation/messages';
import { getValueWidthInEm, scaleTextSize } from '../../presentation/metrics';
import { MIN_VALUE_SIZE, SPACE } from '../../presentation/tokens';
import { usePanelContentWidth } from './usePanelContentWidth';

const NEWEST_COUNT = 2;
const WIDEST_VALUE_TEXT = '33.3';

function useNumberSize(): { preferredSize: number; maxWidth: number } {
  const { textScale } = useAppearance();
  return {
    preferredSize: scaleTextSize(MIN_VALUE_SIZE, textScale),
    maxWidth: usePanelContentWidth(),
  };
}

/** How many readings are new, their dates and their unit. `changes` are newest first. */
export function CountPanel({ changes }: { changes: Change[] }): ReactElement {
  const { t, i18n } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const count = changes.length - countChanges(changes, 'update');
  const suffix = t({
    message: plural(count, { one: 'new reading', other: 'new readings' }),
    comment: 'Follows the count, which is shown in large digits',
  });
  useAnnouncement(`${count} ${suffix}`);
  const [firstDate, lastDate] = [changes.at(-1), changes[0]].map(
    (change) => change && formatter.formatDate(change.takenAtMs, 'monthDayYear'),
  );
  const [unit, otherUnit] = UNITS.filter((each) =>
    changes.some((change) => change.unit === each),
  ).map((each) => UNIT_SYMBOLS[each]);
  return (
    <Panel testID="import-summary" style={styles.compact}>
      <SuffixedNumber {...useNumberSize()} text={i18n.number(count)} suffix={suffix} />
      {firstDate && lastDate && unit && (
        <>
          <AppText color={palette.secondaryText}>
            {firstDate === lastDate ? firstDate : t`${firstDate} to ${lastDate}`}
          </AppText>
          <AppText color={palette.secondaryText}>
            {otherUnit ? t`Numbers read as ${unit} and ${otherUnit}` : t`Numbers read as ${unit}`}
          </AppText>
        </>
      )}
    </Panel>
  );
}

function NewestReading({ reading, takenAtMs, unit }: Change): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const numberSize = useNumberSize();
  const date = formatter.formatDate(takenAtMs, 'monthDay');
  return (
    <View accessible testID="import-reading" style={styles.reading}>
      <View style={{ minWidth: numberSize.preferredSize * getValueWidthInEm(WIDEST_VALUE_TEXT) }}>
        <LargeNumber
          {...numberSize}
          text={formatter.localizeDecimal(toValueText(reading.valueMgdl, unit))}
        />
      </View>
      <View style={styles.details}>
        <AppText>{`${date}, ${formatter.formatClockTime(takenAtMs)}`}</AppText>
        <AppText color={palette.secondaryText}>{formatter.formatTiming(reading.timing)}</AppText>
      </View>
    </View>
  );
}

/** Shows the newest readings in the file's unit, so that the user can compare them with it. */
export function NewestPanel({ changes }: { changes: Change[] }): ReactElement {
  const { t } = useLingui();
  return (
    <Panel>
      <Heading variant="label">{changes.length === 1 ? t`The reading` : t`The newest two`}</Heading>
      {changes.slice(0, NEWEST_COUNT).map((change) => (
        <NewestReading key={change.reading.id} {...change} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  compact: { gap: 0 },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.lg },
  details: { maxWidth: '100%' },
});
