import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/shared/theme/tokens';

/** The keys of a list's entries, before and after some were added, removed or moved. */
export interface ListChange {
  previousKeys: readonly string[];
  keys: readonly string[];
}

/** Ending the change cancels its animations, so it outlasts them. */
const CHANGE_TIMEOUT_MS = ANIMATION_DURATION_MS * 2;

/** Returns the latest change of `keys` while it is to be animated. Another `listId` is not a change. */
export function useListChange(listId: string, keys: readonly string[]): ListChange | undefined {
  const isMotionReduced = useReducedMotion();
  const [shown, setShown] = useState({ listId, keys });
  const [change, setChange] = useState<ListChange>();

  if (keys.length !== shown.keys.length || keys.some((key, index) => key !== shown.keys[index])) {
    setShown({ listId, keys });
    const isAnimated = listId === shown.listId && !isMotionReduced;
    setChange(isAnimated ? { previousKeys: shown.keys, keys } : undefined);
  }

  useEffect(() => {
    if (!change) return;
    const timeout = setTimeout(() => setChange(undefined), CHANGE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [change]);

  return change;
}
