import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

// One second between the taps, plus the time that the second finger press lasts.
const GUARD_DURATION_MS = 1150;
// A tap can be dispatched just after its touch has ended.
const MIN_DURATION_AFTER_TOUCH_MS = 100;
// Smaller than the gap between two controls, so the guard never covers a neighbour.
const GUARD_MARGIN = 4;

interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface GuardState {
  area: Area | undefined;
  expiresAtMs: number;
  /** A touch that began in the area has not ended, so the guard does not expire. */
  isTouched: boolean;
}

const INACTIVE: GuardState = { area: undefined, expiresAtMs: 0, isTouched: false };
const useGuardStore = create(() => INACTIVE);

export function startDoubleTapGuard({ nativeEvent, currentTarget }: GestureResponderEvent): void {
  // A press from a keyboard or a screen reader has no position.
  if (!nativeEvent.pageX) return stopDoubleTapGuard();
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  useGuardStore.setState({
    area: {
      left: left - GUARD_MARGIN,
      top: top - GUARD_MARGIN,
      width: width + 2 * GUARD_MARGIN,
      height: height + 2 * GUARD_MARGIN,
    },
    expiresAtMs: performance.now() + GUARD_DURATION_MS,
    isTouched: false,
  });
}

export function stopDoubleTapGuard(): void {
  useGuardStore.setState(INACTIVE, true);
}

/** True for a second tap that a busy phone dispatched before it had drawn the guard. */
export function isInsideDoubleTapGuard({ nativeEvent }: GestureResponderEvent): boolean {
  const { area } = useGuardStore.getState();
  if (!area || !nativeEvent.pageX) return false;
  const x = nativeEvent.pageX - area.left;
  const y = nativeEvent.pageY - area.top;
  return x > 0 && x < area.width && y > 0 && y < area.height;
}

/**
 * Covers the area of the last pressed control, so that a second tap cannot reach whatever has
 * appeared there. The rest of the screen responds at once, and a press there ends the guard.
 */
export function DoubleTapGuard(): ReactElement | null {
  const { area, expiresAtMs, isTouched } = useGuardStore();
  useEffect(() => {
    if (!area || isTouched) return undefined;
    const delayMs = Math.max(expiresAtMs - performance.now(), MIN_DURATION_AFTER_TOUCH_MS);
    const timer = setTimeout(stopDoubleTapGuard, delayMs);
    return () => clearTimeout(timer);
  }, [area, expiresAtMs, isTouched]);
  const endTouch = (): void => useGuardStore.setState({ isTouched: false });

  if (!area) return null;
  return (
    <View style={styles.viewport}>
      <View
        testID="double-tap-guard"
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => useGuardStore.setState({ isTouched: true })}
        onResponderRelease={endTouch}
        onResponderTerminate={endTouch}
        style={[styles.guard, area]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute' },
});
