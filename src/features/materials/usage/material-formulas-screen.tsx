import { router } from 'expo-router';
import FlaskRound from 'lucide-react-native/icons/flask-round';
import type { ReactElement } from 'react';
import { selectMaterialUsages } from '@/data/repositories/usage-repository';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import type { Material } from '@/shared/formulation/records/material';
import { getFormulaHref, getMaterialHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { BackHeader } from '@/shared/ui/header';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { ResultList } from '../list/result-list';

export function MaterialFormulasScreen({ material }: { material: Material }): ReactElement {
  const usages = useFocusedQuery(({ database }) => selectMaterialUsages(database, material.id));
  return (
    <Screen isScrollable={false} header={<BackHeader title={`Formulas with ${material.name}`} />}>
      <ResultList
        items={usages}
        renderRow={(formula) => (
          <ListRow
            title={formula.name}
            value={formatTrialLabel(formula)}
            onPress={() => router.push(getFormulaHref(formula.id))}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={FlaskRound}
            title="Not used yet"
            message="The formulas that contain this material are listed here."
          >
            <Button
              label="Add to a formula"
              onPress={() => router.push(getMaterialHref(material.id, 'add-to-formula'))}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
