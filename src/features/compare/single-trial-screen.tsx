import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { cloneTrial } from '@/data/actions/clone-trial';
import { useRunAction } from '@/data/workspace/use-run-action';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { BackHeader } from '@/shared/ui/header';
import { Screen } from '@/shared/ui/screen';
import { useShowToast } from '@/shared/ui/toast-context';

/** Compare for a family of one. The clone opens in the editor, since it does not differ yet. */
export function SingleTrialScreen({ formulaId }: { formulaId: string }): ReactElement {
  const runAction = useRunAction();
  const showToast = useShowToast();

  function handleClone(): void {
    const result = runAction(cloneTrial, formulaId);
    if (!result.isSaved) return;
    showToast({ message: `Trial ${result.value.trialNumber} created` });
    router.dismissTo({ pathname: '/formulas/[formulaId]', params: { formulaId: result.value.id } });
  }

  return (
    <Screen header={<BackHeader title="Compare" />}>
      <EmptyState
        icon={GitCompareArrows}
        title="Only one trial so far"
        message="Clone it, change something, and see the difference here."
      >
        <Button label="Clone trial" icon={Copy} onPress={handleClone} />
      </EmptyState>
    </Screen>
  );
}
