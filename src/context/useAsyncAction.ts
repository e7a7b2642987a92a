import { useState } from 'react';

type ActionStatus = 'idle' | 'running' | 'succeeded' | 'failed';

/** Turns the outcome of `action` into state, so that a screen can show a failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): [runAction: (...args: Arguments) => void, status: ActionStatus] {
  const [status, setStatus] = useState<ActionStatus>('idle');
  const runAction = (...args: Arguments): void => {
    setStatus('running');
    action(...args).then(
      () => setStatus('succeeded'),
      () => setStatus('failed'),
    );
  };
  return [runAction, status];
}
