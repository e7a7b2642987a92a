import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { TIMING_ICONS } from '../../components/timingIcons';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { openReading } from '../navigation';
import { FactRow } from './FactRow';
import { LevelExplanation } from './LevelExplanation';
import { OriginRows } from './OriginRows';
import { useReadingDeletion } from './useReadingDeletion';
import { ValueCard } from './ValueCard';

/** Shows the chosen reading beside a tablet's History list. */
export function ReadingPane({ reading, width }: { reading: Reading; width: number }): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  const formatter = useFormatter();
  const { requestDeletion, dialog } = useReadingDeletion(reading);
  return (
    <ScrollView
      testID="reading-pane"
      style={{ width }}
      contentContainerStyle={{ gap, paddingVertical: gap }}
    >
      <ValueCard reading={reading} width={width} onChange={() => openReading(reading.id)} />
      <LevelExplanation measurement={reading} width={width} />
      <Panel>
        <FactRow
          icon={TIMING_ICONS[reading.timing]}
          text={formatter.formatTiming(reading.timing)}
        />
        <FactRow icon={Clock} text={formatter.formatDayAndTime(getTakenAtMs(reading))} />
        {reading.note ? <FactRow icon={NotebookPen} text={reading.note} /> : null}
        <OriginRows reading={reading} />
      </Panel>
      <ActionButton kind="destructive" icon={Trash} label={t`Delete`} onPress={requestDeletion} />
      {dialog}
    </ScrollView>
  );
}
