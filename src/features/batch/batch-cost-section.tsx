import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormatMoney } from '@/data/workspace/use-format-money';
import { useWorkspaceField } from '@/data/workspace/use-query';
import type { Batch } from '@/shared/formulation/batch';
import { calculateCost } from '@/shared/formulation/batch-cost';
import { getMaterialHref } from '@/shared/routes';
import { ListCard } from '@/shared/ui/card';
import { Dialog } from '@/shared/ui/dialog';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { useFormatter } from '@/shared/use-formatter';

export function BatchCostSection({ batch }: { batch: Batch }): ReactElement {
  const { formatCount } = useFormatter();
  const formatMoney = useFormatMoney();
  const [isListingUnpriced, setIsListingUnpriced] = useState(false);
  const inventory = useWorkspaceField('inventoryByMaterialId');
  const { amount, unpricedMaterials } = calculateCost(batch.lines, inventory);
  const isPartial = unpricedMaterials.length > 0;
  const formatCost = (value: number): string =>
    isPartial ? `At least ${formatMoney(value)}` : formatMoney(value);

  function openMaterial(materialId: string): void {
    setIsListingUnpriced(false);
    router.push(getMaterialHref(materialId, 'inventory'));
  }

  return (
    <Section title="Cost">
      <ListCard>
        {amount !== null && (
          <ListRow title="This batch" subtitle="Without solvents" value={formatCost(amount)} />
        )}
        {amount !== null && (
          <ListRow title="Per gram" value={formatCost(amount / batch.totalGrams)} />
        )}
        {isPartial && (
          <ListRow
            title={`${formatCount(unpricedMaterials.length, 'material has', 'materials have')} no price`}
            subtitle="Add what you paid to see the full cost"
            onPress={() => setIsListingUnpriced(true)}
          />
        )}
      </ListCard>
      {isListingUnpriced && (
        <Dialog
          title="No price yet"
          message="Tap a material to add what you paid."
          closeLabel="Close"
          onClose={() => setIsListingUnpriced(false)}
        >
          <ListCard>
            {unpricedMaterials.map(({ id, name }) => (
              <ListRow key={id} title={name} onPress={() => openMaterial(id)} />
            ))}
          </ListCard>
        </Dialog>
      )}
    </Section>
  );
}
