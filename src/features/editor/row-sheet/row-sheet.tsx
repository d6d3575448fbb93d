import { router, type Href } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { updateRowFields } from '@/data/actions/update-row-fields';
import { useComposition } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import type { ComposedRow } from '@/shared/formulation/composition';
import { getFormulaHref, getMaterialHref } from '@/shared/routes';
import { IconButton } from '@/shared/ui/icon-button';
import {
  ACCORD_EMBLEM,
  FAMILY_EMBLEMS,
  IconTile,
  SOLVENT_EMBLEM,
  type Emblem,
} from '@/shared/ui/icon-tile';
import { NotFoundSheet } from '@/shared/ui/not-found-sheet';
import { TIER_OPTIONS } from '@/shared/ui/options';
import { Section } from '@/shared/ui/section';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { Sheet } from '@/shared/ui/sheet';
import { useFormatter } from '@/shared/use-formatter';
import { AmountCard } from './amount-card';
import { DilutionSection } from './dilution-section';
import { RowButtons } from './row-buttons';

interface RowSheetProps {
  formulaId: string;
  itemId: string;
}

export function RowSheet({ formulaId, itemId }: RowSheetProps): ReactElement {
  const runAction = useRunAction();
  const formatter = useFormatter();
  const storedRow = useComposition(formulaId)?.rows.find(({ item }) => item.id === itemId);
  // A row that this sheet removes stays drawn while the sheet closes.
  const [initialRow] = useState(storedRow);
  const row = storedRow ?? initialRow;
  if (!row) return <NotFoundSheet subject="Row" />;

  const { item } = row;
  const { emblem, subtitle, detailHref } = describeSource(row, formatter);
  return (
    <Sheet
      title={row.name}
      subtitle={subtitle}
      leading={<IconTile emblem={emblem} size={44} />}
      trailing={
        detailHref !== undefined && (
          <IconButton
            icon={Info}
            label={`About ${row.name}`}
            variant="muted"
            onPress={() => router.replace(detailHref)}
          />
        )
      }
      footer={<RowButtons row={row} />}
    >
      {'materialId' in item && (
        <Section title="Tier">
          <SegmentedControl
            label="Tier"
            options={TIER_OPTIONS}
            value={item.tier}
            onChange={(tier) => runAction(updateRowFields, formulaId, itemId, { tier })}
          />
        </Section>
      )}
      {!('solvent' in item) && <DilutionSection item={item} />}
      <AmountCard row={row} />
    </Sheet>
  );
}

function describeSource(
  { material, accord, specificGravity }: ComposedRow,
  { formatCount, formatFixed, formatNumber }: NumberFormatter,
): { emblem: Emblem; subtitle: string; detailHref?: Href } {
  if (material) {
    const { id, family, ceilingPercent } = material;
    const ceiling = ceilingPercent > 0 ? `ceiling ${formatNumber(ceilingPercent)}%` : 'not allowed';
    return {
      emblem: FAMILY_EMBLEMS[family],
      subtitle: ceilingPercent < 100 ? `${family} · ${ceiling}` : family,
      detailHref: getMaterialHref(id),
    };
  }
  if (accord) {
    const { id, trialNumber } = accord.formula;
    return {
      emblem: ACCORD_EMBLEM,
      subtitle: `Accord · trial ${trialNumber} · ${formatCount(accord.neatMaterials.length, 'material')}`,
      detailHref: getFormulaHref(id),
    };
  }
  return { emblem: SOLVENT_EMBLEM, subtitle: `Solvent · SG ${formatFixed(specificGravity, 2)}` };
}
