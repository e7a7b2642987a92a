import { useState } from 'react';
import { useServices } from './services';

export type ActionStatus = 'idle' | 'running' | 'succeeded' | 'failed';

/** Turns the outcome of `action` into state, so that a screen can show a failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  operation: string,
  action: (...args: Arguments) => Promise<unknown>,
): [runAction: (...args: Arguments) => void, status: ActionStatus, error: unknown] {
  const { reportError } = useServices().adapters;
  const [state, setState] = useState<{ status: ActionStatus; error?: unknown }>({ status: 'idle' });
  const runAction = (...args: Arguments): void => {
    setState({ status: 'running' });
    action(...args).then(
      () => setState({ status: 'succeeded' }),
      (error: unknown) => {
        reportError(operation, error);
        setState({ status: 'failed', error });
      },
    );
  };
  return [runAction, state.status, state.error];
}
