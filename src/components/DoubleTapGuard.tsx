import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const GUARD_DURATION_MS = 650;
const GUARD_RADIUS = 32;

const useGuardStore = create<{ point: { x: number; y: number } | undefined }>(() => ({
  point: undefined,
}));

export function guardAgainstDoubleTap({ nativeEvent }: GestureResponderEvent): void {
  // A press from a keyboard or a screen reader has no position.
  if (!nativeEvent.pageX) return;
  useGuardStore.setState({ point: { x: nativeEvent.pageX, y: nativeEvent.pageY } });
}

/**
 * Briefly covers the position of the last press, so that the second tap of a double tap cannot
 * reach a control that has just appeared there. The rest of the screen responds at once.
 */
export function DoubleTapGuard(): ReactElement | null {
  const point = useGuardStore((state) => state.point);
  useEffect(() => {
    if (!point) return undefined;
    const timer = setTimeout(() => useGuardStore.setState({ point: undefined }), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View style={styles.viewport}>
      <View
        onStartShouldSetResponder={() => true}
        style={[styles.guard, { left: point.x - GUARD_RADIUS, top: point.y - GUARD_RADIUS }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
