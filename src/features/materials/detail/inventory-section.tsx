import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { selectMaterialUsageCounts } from '@/data/repositories/usage-repository';
import { useFormatMoney } from '@/data/workspace/use-format-money';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { formatFamilyCount } from '@/shared/format/format-formula-names';
import { SOLVENT_PROPERTIES } from '@/shared/formulation/vocabulary';
import { getMaterialHref } from '@/shared/routes';
import { ListCard } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { useFormatter } from '@/shared/use-formatter';
import { useInventoryEntry } from '../use-material';

export function InventorySection({ materialId }: { materialId: string }): ReactElement {
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  const formatMoney = useFormatMoney();
  const { stockGrams, price, usualDilutionPercent, usualDiluent, supplier, storageLocation } =
    useInventoryEntry(materialId);
  const { familyCount, trialCount } = useFocusedQuery(({ database }) =>
    selectMaterialUsageCounts(database, materialId),
  );
  const rows = [
    {
      title: 'In stock',
      value: stockGrams === null ? 'Not tracked' : `${formatNumber(stockGrams, 3)} g`,
    },
    { title: 'Price', value: price ? `${formatMoney(price.amount / price.grams)} / g` : 'Not set' },
    {
      title: 'Usual dilution',
      value:
        usualDilutionPercent === 100
          ? 'Neat'
          : `${formatNumber(usualDilutionPercent)}% in ${SOLVENT_PROPERTIES[usualDiluent].name}`,
    },
    { title: 'Supplier', value: supplier },
    { title: 'Storage location', value: storageLocation },
  ].filter(({ value }) => value !== '');
  return (
    <Section title="My shelf">
      <ListCard>
        {rows.map((row) => (
          <ListRow
            key={row.title}
            {...row}
            onPress={() => router.push(getMaterialHref(materialId, 'inventory'))}
          />
        ))}
        <ListRow
          title="Used in"
          value={
            trialCount === 0 ? 'No formulas' : formatFamilyCount(familyCount, trialCount, formatter)
          }
          onPress={
            trialCount === 0
              ? undefined
              : () => router.push(getMaterialHref(materialId, 'formulas'))
          }
        />
      </ListCard>
    </Section>
  );
}
