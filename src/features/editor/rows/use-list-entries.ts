import { useState } from 'react';
import type { Composition } from '@/shared/formulation/composition';
import { createListEntries, type ListEntry } from './list-entries';

/** Returns the same array while the entries are equal, so that a typed amount does not render the list. */
export function useListEntries(
  composition: Composition,
  openItemIds: readonly string[],
): ListEntry[] {
  const latestEntries = createListEntries(composition, openItemIds);
  const [entries, setEntries] = useState(latestEntries);
  if (JSON.stringify(entries) !== JSON.stringify(latestEntries)) setEntries(latestEntries);
  return entries;
}
