import { useRef } from 'react';

/**
 * Returns a function that runs an attempt unless an earlier one returned true. A screen still takes
 * presses while it slides away, and a second press must not repeat the first.
 */
export function useRunOnce(): (attempt: () => boolean) => void {
  const isDoneRef = useRef(false);
  return (attempt) => {
    if (!isDoneRef.current) isDoneRef.current = attempt();
  };
}
