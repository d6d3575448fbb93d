import { createContext, useContext } from 'react';
import type { ReplacementOptions } from '@/data/restore-points/take-restore-point';

/**
 * Closes the workspace, if it is open, and launches it again at the first screen.
 * Resolves to false when the launch fails and the recovery screen is shown instead.
 */
export type Relaunch = (options?: ReplacementOptions) => Promise<boolean>;

export const RelaunchContext = createContext<Relaunch | null>(null);

export function useRelaunch(): Relaunch {
  const relaunch = useContext(RelaunchContext);
  if (!relaunch) throw new Error('useRelaunch was called outside RelaunchContext');
  return relaunch;
}
