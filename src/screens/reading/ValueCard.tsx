import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, estimateMinButtonWidth } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { ReadingValue } from '../../components/ReadingValue';
import { useCareAdvice } from '../../components/useCareAdvice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { Reading } from '../../domain/reading';
import { MAX_MGDL } from '../../domain/units';
import { fitValueSize, getValueWidthInEm } from '../../presentation/metrics';
import { estimateTextWidth } from '../../presentation/textFit';
import { BORDER_WIDTH, MIN_VALUE_SIZE, SPACE } from '../../presentation/tokens';

const VALUE_TO_WINDOW_HEIGHT = 0.075;

interface ValueCardProps {
  reading: Reading;
  width: number;
  onChange: () => void;
}

export function ValueCard({ reading, width, onChange }: ValueCardProps): ReactElement {
  const { t } = useLingui();
  const { gutter, windowHeight, iconScale, bodyTextSize } = useAppearance();
  const formatter = useFormatter();
  const advice = useCareAdvice(reading);
  const changeLabel = t({ message: 'Change', context: 'verb' });
  const widestText = formatter.formatValue(MAX_MGDL);
  const contentWidth = width - 2 * (gutter + BORDER_WIDTH);
  const widthBesideUnit =
    contentWidth - estimateTextWidth(formatter.unitSymbol, bodyTextSize) - SPACE.sm;
  const widthBesideButton =
    widthBesideUnit - estimateMinButtonWidth([changeLabel], iconScale, bodyTextSize);
  // The widest value decides, so that the controls below have one position for every reading.
  const isRow = widthBesideButton >= MIN_VALUE_SIZE * iconScale * getValueWidthInEm(widestText);
  const valueSize = fitValueSize(
    widestText,
    windowHeight * VALUE_TO_WINDOW_HEIGHT * iconScale,
    isRow ? widthBesideButton : widthBesideUnit,
  );
  return (
    <Panel style={styles.panel}>
      <View style={isRow ? layout.wrappingRow : styles.column}>
        <ReadingValue
          testID="draft-value"
          text={formatter.formatValue(reading.valueMgdl)}
          preferredSize={valueSize}
          maxWidth={contentWidth}
        />
        <ActionButton kind="link" icon={Pencil} label={changeLabel} onPress={onChange} />
      </View>
      {advice !== undefined && <AppText variant="label">{advice}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start' },
  panel: { gap: 0, paddingVertical: SPACE.xs },
});
