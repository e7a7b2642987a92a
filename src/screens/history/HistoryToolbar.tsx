import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { wording } from '../../presentation/wording';
import { LogReadingButton } from '../LogReadingButton';

interface HistoryToolbarProps {
  onChooseMonth: () => void;
  onGoToToday: () => void;
}

export function HistoryToolbar({ onChooseMonth, onGoToToday }: HistoryToolbarProps): ReactElement {
  const { gap, isStacked } = useAppearance();
  const text = wording.history;
  return (
    <View style={[styles.toolbar, { gap, paddingTop: gap }]}>
      <ActionButton
        label={text.month}
        accessibilityLabel={text.monthJumpTitle}
        onPress={onChooseMonth}
        style={layout.grow}
      />
      <ActionButton label={wording.today} onPress={onGoToToday} style={layout.grow} />
      {!isStacked && <LogReadingButton textVariant="label" style={styles.logButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  logButton: { flexGrow: 1.5 },
});
