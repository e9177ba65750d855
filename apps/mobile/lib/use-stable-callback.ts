import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's whole life, which calls the callback of the latest render. */
export function useStableCallback<Input>(callback: (input: Input) => void): (input: Input) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((input) => latest.current(input), []);
}
