import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { LogReadingButton } from '../LogReadingButton';

interface HistoryToolbarProps {
  onChooseMonth: () => void;
  onGoToToday: () => void;
}

export function HistoryToolbar({ onChooseMonth, onGoToToday }: HistoryToolbarProps): ReactElement {
  const { t } = useLingui();
  const { gap, isStacked } = useAppearance();
  return (
    <View style={[styles.toolbar, { gap }]}>
      <ActionButton label={t`Month`} onPress={onChooseMonth} style={layout.grow} />
      <ActionButton label={t`Today`} onPress={onGoToToday} style={layout.grow} />
      {!isStacked && <LogReadingButton textVariant="label" style={styles.logButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  logButton: { flexGrow: 1.5 },
});
