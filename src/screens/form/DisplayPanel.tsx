import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { computeDisplayLayout, type DisplayLayout } from '../../presentation/displayLayout';

export function useDisplayLayout(): DisplayLayout {
  return computeDisplayLayout(useAppearance(), useFormatter().unit);
}

/** Shows what the keypad has typed. */
export function DisplayPanel({
  hasError,
  children,
}: {
  hasError: boolean;
  children: ReactNode;
}): ReactElement {
  const { palette } = useAppearance();
  const { minHeight, horizontalPadding } = useDisplayLayout();
  return (
    <Panel
      style={[
        layout.wrappingRow,
        styles.panel,
        { minHeight, paddingHorizontal: horizontalPadding, paddingVertical: 0 },
        hasError && { borderColor: palette.error },
      ]}
    >
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignContent: 'center', rowGap: 0, columnGap: 0 },
});
