import { useShowToast } from '@/shared/ui/toast-context';
import { describeFailure } from './describe-failure';
import type { Workspace } from './workspace';
import { useWorkspace } from './workspace-context';

export type ActionResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

type RunAction = <Arguments extends unknown[], Value>(
  action: (workspace: Workspace, ...actionArguments: Arguments) => Value,
  ...actionArguments: Arguments
) => ActionResult<Value>;

/** Returns the function through which screens call actions. It shows every failure as a toast. */
export function useRunAction(): RunAction {
  const workspace = useWorkspace();
  const showToast = useShowToast();
  return (action, ...actionArguments) => {
    try {
      return { isSaved: true, value: action(workspace, ...actionArguments) };
    } catch (error) {
      showToast({ message: describeFailure(error), tone: 'danger' });
      return { isSaved: false };
    }
  };
}
