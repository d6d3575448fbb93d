import type { Formula } from '@/shared/formulation/records/formula';
import { useShowToast } from '@/shared/ui/toast-context';
import { cloneTrial } from '../actions/clone-trial';
import { useRunAction } from './use-run-action';

type CloneTrial = (formulaId: string, edit?: (source: Formula) => Formula) => void;

/** Returns a function that saves the next trial, passes its id to `openEditor` and says so. */
export function useCloneTrial(openEditor: (formulaId: string) => void): CloneTrial {
  const runAction = useRunAction();
  const showToast = useShowToast();
  return (formulaId, edit) => {
    const result = runAction(cloneTrial, formulaId, edit);
    if (!result.isSaved) return;
    openEditor(result.value.id);
    showToast({ message: `You are now editing trial ${result.value.trialNumber}` });
  };
}
