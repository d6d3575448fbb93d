import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Composition } from '@/shared/formulation/composition';
import { loadComposition } from './load-composition';
import type { WorkspaceState } from './workspace';
import { useWorkspace } from './workspace-context';

/** Subscribes to one field of the store, such as `settings`. */
export function useWorkspaceField<Key extends keyof WorkspaceState>(key: Key): WorkspaceState[Key] {
  return useStore(useWorkspace().store, (state) => state[key]);
}

/** Runs `query` again after every commit, also while a sheet or another screen covers this one. */
export function useLiveQuery<Result>(query: (state: WorkspaceState) => Result): Result {
  const state = useStore(useWorkspace().store);
  return useMemo(() => query(state), [query, state]);
}

/**
 * Runs `query` again after every commit while the screen is focused, and when it regains focus.
 * For lists, which must add no cost to the edits made on the screens above them.
 */
export function useFocusedQuery<Result>(query: (state: WorkspaceState) => Result): Result {
  const { store } = useWorkspace();
  const [focusedState, setFocusedState] = useState(store.getState);
  const state = useStore(store, (current) =>
    current.generation === focusedState.generation ? focusedState : current,
  );
  useFocusEffect(
    useCallback(() => {
      setFocusedState(store.getState());
      return store.subscribe(setFocusedState);
    }, [store]),
  );
  return useMemo(() => query(state), [query, state]);
}

/** Returns `undefined` for an unknown or deleted id. */
export function useComposition(formulaId: string): Composition | undefined {
  return useLiveQuery((state) => loadComposition(state, formulaId));
}
