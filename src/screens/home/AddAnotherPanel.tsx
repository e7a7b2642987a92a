import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText, Heading } from '../../components/AppText';
import { LevelChip } from '../../components/CategoryChips';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { useCareAdvice } from '../../components/useCareAdvice';
import { useFormatter } from '../../context/formatter';
import { isLow } from '../../domain/category';
import type { Reading } from '../../domain/reading';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { SPACE } from '../../presentation/tokens';
import { openLogForSameDay } from '../navigation';

interface AddAnotherPanelProps {
  savedReading: Reading;
  /** False when the card below shows the same reading, with its warnings. */
  showsWarnings: boolean;
}

export function AddAnotherPanel({
  savedReading,
  showsWarnings,
}: AddAnotherPanelProps): ReactElement {
  const { t } = useLingui();
  const reading = summarizeReading(savedReading, useFormatter());
  const advice = useCareAdvice(savedReading);
  return (
    <Panel style={{ padding: SPACE.md }}>
      {showsWarnings && isLow(savedReading.valueMgdl) && (
        <View style={layout.row}>
          <LevelChip level="Low" />
        </View>
      )}
      <Heading variant="label">{t`Saved: ${reading}`}</Heading>
      {showsWarnings && advice !== undefined && <AppText>{advice}</AppText>}
      <ActionButton
        kind="tinted"
        label={t`Add another`}
        onPress={() => openLogForSameDay(savedReading.id)}
      />
    </Panel>
  );
}
