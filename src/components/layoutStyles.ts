import { StyleSheet } from 'react-native';
import { SPACE } from '../presentation/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  /** Spreads its children over one line, and wraps them when they do not fit. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});
