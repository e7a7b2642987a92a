import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../context/services';
import type { Digit, KeypadKey } from '../domain/valueInput';

// Includes the keys next to the point and comma: ignoring one would turn "6/2" into 62.
const SEPARATOR_PATTERN = /^[.,/;:'<>-]$/;
const REPEAT_GUARD_MS = 1000;

// Shared by all listeners, because Enter and Escape replace the view that has one.
let lastKeyPress = { key: '', pressedAtMs: 0 };

interface HardwareKeyListenerProps {
  onKey?: (key: KeypadKey) => void;
  onEnter?: () => void;
  onEscape: () => void;
}

function isDigit(key: string): key is Digit {
  return /^\d$/.test(key);
}

/** Records the press, and returns true if it repeats the previous one within the guard time. */
function recordKeyPress(key: string, nowMs: number): boolean {
  const isRepeat = key === lastKeyPress.key && nowMs - lastKeyPress.pressedAtMs < REPEAT_GUARD_MS;
  lastKeyPress = { key, pressedAtMs: nowMs };
  return isRepeat;
}

function ActiveKeyListener({ onKey, onEnter, onEscape }: HardwareKeyListenerProps): null {
  const { useHardwareKeys, getNowMs } = useServices().adapters;
  useHardwareKeys((key) => {
    const isRepeat = recordKeyPress(key, getNowMs());
    if (isDigit(key)) onKey?.(key);
    else if (SEPARATOR_PATTERN.test(key)) onKey?.('decimal');
    else if (key === 'Backspace') onKey?.('erase');
    else if (key === 'Enter' && !isRepeat) onEnter?.();
    else if (key === 'Escape' && !isRepeat) onEscape();
  });
  return null;
}

/** Maps a hardware keyboard to the keypad while its screen is on top. Mount at most one there. */
export function HardwareKeyListener(props: HardwareKeyListenerProps): ReactElement | null {
  return useIsFocused() ? <ActiveKeyListener {...props} /> : null;
}
