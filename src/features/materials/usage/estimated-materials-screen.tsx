import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useComposition } from '@/data/workspace/use-query';
import { getEstimatedMaterials } from '@/shared/formulation/estimated-materials';
import { getMaterialHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { goBack } from '@/shared/ui/go-back';
import { BackHeader } from '@/shared/ui/header';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { MaterialRow } from '../list/catalog-row';
import { ListControls } from '../list/list-controls';
import { ResultList } from '../list/result-list';

export function EstimatedMaterialsScreen({ formulaId }: { formulaId: string }): ReactElement {
  const composition = useComposition(formulaId);
  if (!composition) return <NotFoundScreen subject="Formula" />;

  const materials = getEstimatedMaterials(composition);
  return (
    <Screen isScrollable={false} header={<BackHeader title="Estimated materials" />}>
      {materials.length > 0 && (
        <ListControls>
          <Text variant="secondary" color="textMuted">
            These use typical values for their tiers. Enter your supplier’s figures for truer
            curves, grams and drops.
          </Text>
        </ListControls>
      )}
      <ResultList
        items={materials}
        renderRow={(material) => (
          <MaterialRow
            material={material}
            onPress={() => router.push(getMaterialHref(material.id, 'edit'))}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            title="Nothing is estimated"
            message={`Every material in ${composition.formula.name} has its own figures.`}
          >
            <Button label="Done" onPress={goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
