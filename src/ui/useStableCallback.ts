import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`, so that a memoised child
 * does not re-render with its parent. React forbids passing `useEffectEvent` to a child.
 */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callbackArguments: Arguments) => Result,
): (...callbackArguments: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
