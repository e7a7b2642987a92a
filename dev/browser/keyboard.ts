import { useEffect, useEffectEvent } from 'react';

const CONTROL_SELECTOR = '[role="button"], [role="radio"], [role="switch"]';

export function useHardwareKeys(listener: (key: string) => void): void {
  const emitKey = useEffectEvent(listener);
  useEffect(() => {
    // Enter presses a control that was reached by keyboard; after typing, it submits instead.
    let isControlTargeted = isKeyboardFocusOnControl();
    const handleFocus = (): void => {
      isControlTargeted = isKeyboardFocusOnControl();
    };
    const handleKeyDown = (event: KeyboardEvent): void => {
      const { key, target } = event;
      if (event.ctrlKey || event.metaKey || target instanceof HTMLInputElement) return;
      const isSubmit = key === 'Enter' && !isControlTargeted && !event.repeat;
      if (!isSubmit && !/^(\S|Backspace)$/.test(key)) return;
      event.preventDefault();
      event.stopPropagation();
      isControlTargeted = false;
      emitKey(key);
    };
    // react-native-web closes a modal when Escape is released, so a press would act twice.
    const handleKeyUp = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') emitKey(key);
    };

    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener('focusin', handleFocus, { signal });
    document.addEventListener('keydown', handleKeyDown, { signal, capture: true });
    document.addEventListener('keyup', handleKeyUp, { signal });
    return () => controller.abort();
  }, []);
}

function isKeyboardFocusOnControl(): boolean {
  const element = document.querySelector(`:is(${CONTROL_SELECTOR}):focus-visible`);
  return element?.checkVisibility() ?? false;
}

/** Phones activate any focused control with Space; react-native-web does so only for buttons. */
export function enableSpaceActivation(): void {
  document.addEventListener('keydown', (event) => {
    const { key, target } = event;
    if (key === ' ' && target instanceof HTMLDivElement && target.matches(CONTROL_SELECTOR)) {
      event.preventDefault();
      target.click();
    }
  });
}
