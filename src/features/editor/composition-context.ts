import { createContext, useContext } from 'react';
import type { Composition } from '@/shared/formulation/composition';

/** Carries each edit past the list, to the cells that show it. */
export const CompositionContext = createContext<Composition | undefined>(undefined);

export function useOpenComposition(): Composition {
  const composition = useContext(CompositionContext);
  if (!composition) throw new Error('useOpenComposition was called outside CompositionContext');
  return composition;
}
