import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useCloneTrial } from '@/data/workspace/use-clone-trial';
import { getFormulaHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { BackHeader } from '@/shared/ui/header';
import { Screen } from '@/shared/ui/screen';

/** Compare for a family of one. The clone opens in the editor, since it does not differ yet. */
export function SingleTrialScreen({ formulaId }: { formulaId: string }): ReactElement {
  const cloneTrial = useCloneTrial((id) => router.dismissTo(getFormulaHref(id)));
  return (
    <Screen header={<BackHeader title="Compare" />}>
      <EmptyState
        icon={GitCompareArrows}
        title="Only one trial so far"
        message="Clone it, change something, and see the difference here."
      >
        <Button label="Clone trial" icon={CopyPlus} onPress={() => cloneTrial(formulaId)} />
      </EmptyState>
    </Screen>
  );
}
