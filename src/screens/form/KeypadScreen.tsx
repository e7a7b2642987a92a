import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateMinButtonWidth } from '../../components/ActionButton';
import { AvailableWidthContext } from '../../components/AvailableWidth';
import { Keypad } from '../../components/Keypad';
import { layout } from '../../components/layoutStyles';
import { ScreenFrame, useFrameHeight, type ScreenFrameProps } from '../../components/ScreenFrame';
import { TwoColumns } from '../../components/TwoColumns';
import { useAppearance } from '../../context/appearance';
import type { KeypadKey } from '../../domain/valueInput';
import {
  computeDisplayHeights,
  computeDisplayLayout,
  type DisplayContent,
  type DisplayLayout,
} from '../../presentation/displayLayout';
import {
  computeKeypadLayout,
  type KeypadArrangement,
  type KeypadLayout,
} from '../../presentation/keypadLayout';
import { getCellWidth } from '../../presentation/metrics';

// A tablet centres the content. One height for every keypad screen keeps their footers in line.
const TWO_COLUMN_CONTENT_HEIGHT = 640;

/** `choiceLabels` are those of the fields that stand two in a row. */
export function useKeypadLayout(
  content: DisplayContent,
  choiceLabels: readonly string[] = [],
): KeypadLayout & { displayLayout: DisplayLayout } {
  const metrics = useAppearance();
  const keypadLayout = computeKeypadLayout(
    metrics,
    useFrameHeight(),
    (displayWidth) => computeDisplayHeights(content, metrics, displayWidth),
    estimateMinButtonWidth(choiceLabels, metrics.iconScale),
  );
  return {
    ...keypadLayout,
    displayLayout: computeDisplayLayout(content, metrics, keypadLayout.display),
  };
}

interface KeypadScreenProps extends Pick<
  ScreenFrameProps,
  'title' | 'leadingAction' | 'trailingAction' | 'footer' | 'isDialog'
> {
  arrangement: KeypadArrangement;
  display: ReactNode;
  /** At most `fieldRowCount` rows of controls. */
  fields: ReactNode;
  hasDecimalKey: boolean;
  /** A stable function keeps the keys from rendering again at each press. */
  onKey: (key: KeypadKey) => void;
}

/** Arranges a display, fields and the keypad as `useKeypadLayout` sized them. */
export function KeypadScreen(props: KeypadScreenProps): ReactElement {
  const { arrangement, display, fields, hasDecimalKey, onKey, ...frameProps } = props;
  const { gap, controlHeight, footerHeight, fullWidth } = useAppearance();
  const contentHeight = useFrameHeight() - controlHeight - footerHeight - 2 * gap;
  const isLandscape = arrangement === 'landscape';
  const keypad = <Keypad hasDecimalKey={hasDecimalKey} hasTwoRows={isLandscape} onKey={onKey} />;
  return (
    <ScreenFrame {...frameProps} hasTwoColumns isCompact isTitleOptional contentGap={gap}>
      {arrangement === 'column' && (
        <>
          {display}
          {fields}
          {keypad}
        </>
      )}
      {arrangement === 'twoColumns' && (
        <View style={{ gap, minHeight: Math.min(contentHeight, TWO_COLUMN_CONTENT_HEIGHT) }}>
          {display}
          <TwoColumns first={fields} second={keypad} />
        </View>
      )}
      {isLandscape && (
        <>
          <View style={[styles.row, { gap }]}>
            <View style={layout.fill}>{display}</View>
            <AvailableWidthContext value={getCellWidth(fullWidth, 2, gap)}>
              <View style={[layout.fill, { gap }]}>{fields}</View>
            </AvailableWidthContext>
          </View>
          {keypad}
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
