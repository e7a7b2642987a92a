import { useLingui } from '@lingui/react/macro';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { useFormatter } from '../context/formatter';
import { useServices } from '../context/services';
import type { KeypadKey } from '../domain/valueInput';
import { getKeyVariant } from '../presentation/metrics';
import { BORDER_WIDTH, RADIUS } from '../presentation/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { PressTarget } from './PressTarget';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['decimal', '0', 'erase'],
];
const TWO_KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3', '4', '5', 'erase'],
  ['6', '7', '8', '9', '0', 'decimal'],
];
const MAX_ROW_HEIGHT = 112;

interface KeypadProps {
  hasDecimalKey: boolean;
  hasTwoRows?: boolean;
  onKey: (key: KeypadKey) => void;
}

export const Keypad = memo(function Keypad({
  hasDecimalKey,
  hasTwoRows,
  onKey,
}: KeypadProps): ReactElement {
  const { t } = useLingui();
  const { palette, gap, textScale } = useAppearance();
  const { playKeyHaptic } = useServices().adapters;
  const { decimalSeparator } = useFormatter().region;
  const accessibilityLabels: Partial<Record<KeypadKey, string>> = {
    decimal: t`Decimal point`,
    erase: t({ message: 'Erase', comment: 'Keypad key that removes the last digit' }),
  };

  const renderKey = (key: KeypadKey): ReactElement => (
    <PressTarget
      accessibilityLabel={accessibilityLabels[key] ?? key}
      isRepeatable
      onPress={() => {
        playKeyHaptic();
        onKey(key);
      }}
      style={[styles.key, { backgroundColor: palette.card, borderColor: palette.controlBorder }]}
    >
      {key === 'erase' ? (
        <Icon icon={Delete} color={palette.text} size={32} />
      ) : (
        <AppText variant={getKeyVariant(textScale)}>
          {key === 'decimal' ? decimalSeparator : key}
        </AppText>
      )}
    </PressTarget>
  );

  return (
    <View testID="keypad" style={[layout.grow, { gap }]}>
      {(hasTwoRows ? TWO_KEY_ROWS : KEY_ROWS).map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap, maxHeight: MAX_ROW_HEIGHT * textScale }]}>
          {keys.map((key) => (
            <View key={key} style={layout.fill}>
              {(key !== 'decimal' || hasDecimalKey) && renderKey(key)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
