import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { ReadingValue } from '../../components/ReadingValue';
import { useCareAdvice } from '../../components/useCareAdvice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { Reading } from '../../domain/reading';
import { SPACE } from '../../presentation/tokens';

const VALUE_TO_WINDOW_HEIGHT = 0.075;

interface ValueCardProps {
  reading: Reading;
  width: number;
  onChange: () => void;
}

export function ValueCard({ reading, width, onChange }: ValueCardProps): ReactElement {
  const { t } = useLingui();
  const { gutter, windowHeight, iconScale } = useAppearance();
  const formatter = useFormatter();
  const advice = useCareAdvice(reading);
  return (
    <Panel style={styles.panel}>
      <View style={layout.wrappingRow}>
        <ReadingValue
          testID="draft-value"
          text={formatter.formatValue(reading.valueMgdl)}
          preferredSize={windowHeight * VALUE_TO_WINDOW_HEIGHT * iconScale}
          maxWidth={width - 3 * gutter}
        />
        <ActionButton
          kind="link"
          icon={Pencil}
          label={t({ message: 'Change', context: 'verb' })}
          onPress={onChange}
        />
      </View>
      {advice !== undefined && <AppText variant="label">{advice}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: SPACE.xs },
});
