import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { addRows } from '@/data/actions/add-rows';
import { selectMaterialUsages } from '@/data/repositories/usage-repository';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { getMaterialSource } from '@/shared/formulation/material-source';
import type { Material } from '@/shared/formulation/records/material';
import { getFormulaHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { SearchField } from '@/shared/ui/search-field';
import { useShowToast } from '@/shared/ui/toast-context';
import { FormulaChoiceList } from '../list/formula-choice-list';
import { ListControls } from '../list/list-controls';
import { useRunOnce } from '../use-run-once';

export function AddToFormulaScreen({ material }: { material: Material }): ReactElement {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [query, setQuery] = useState('');
  const runOnce = useRunOnce();
  const usages = useFocusedQuery(({ database }) => selectMaterialUsages(database, material.id));
  const usageIds = new Set(usages.map(({ id }) => id));

  function addToFormula(formulaId: string): boolean {
    if (!runAction(addRows, formulaId, [getMaterialSource(material)]).isSaved) return false;
    showToast({ message: `Added ${material.name}` });
    router.replace(getFormulaHref(formulaId));
    return true;
  }

  function openNewFormula(): void {
    router.replace({ pathname: '/sheets/new-formula', params: { materialId: material.id } });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BackHeader
            title="Add to a formula"
            actions={
              <IconButton icon={Plus} label="Add to a new formula" onPress={openNewFormula} />
            }
          />
          <ListControls>
            <SearchField label="Formula name" value={query} onChange={setQuery} />
          </ListControls>
        </>
      }
    >
      <FormulaChoiceList
        query={query}
        order="recentFirst"
        getRowState={({ id }) => ({
          isInFormula: usageIds.has(id),
          onPress: () => runOnce(() => addToFormula(id)),
        })}
        emptyState={
          <EmptyState
            title="No formulas yet"
            message={`Start your first one with ${material.name}.`}
          >
            <Button label="New formula" icon={Plus} onPress={openNewFormula} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
