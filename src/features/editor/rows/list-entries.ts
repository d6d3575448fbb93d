import { findOverCeilingMaterials } from '@/shared/formulation/ceilings';
import type { ComposedRow, Composition, RowComponent } from '@/shared/formulation/composition';
import type { Material } from '@/shared/formulation/records/material';
import { TIERS, type Tier } from '@/shared/formulation/vocabulary';

const SECTION_TITLES = [...TIERS, 'Accords', 'Solvents'] as const;
type SectionTitle = (typeof SECTION_TITLES)[number];

export interface RowEntry {
  type: 'row';
  /** The row's id. Its amounts are left out, so that typing one changes no entry. */
  key: string;
  /** The materials of this row that exceed their ceiling in the whole formula. */
  overCeilingMaterials: Material[];
  isOpen: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type ListEntry =
  | { type: 'overview'; key: string }
  | { type: 'section'; key: string; title: SectionTitle; tier: Tier | undefined }
  | RowEntry
  | { type: 'component'; key: string; component: RowComponent; isLast: boolean };

/** Flattens a formula into list entries: rows by section, and what each open accord row brings. */
export function createListEntries(
  composition: Composition,
  openItemIds: readonly string[],
): ListEntry[] {
  const overCeilingMaterials = composition.formula.isAccord
    ? []
    : findOverCeilingMaterials(composition);

  function createRowEntries(row: ComposedRow, index: number, rows: ComposedRow[]): ListEntry[] {
    const isOpen = openItemIds.includes(row.item.id);
    const isLastRow = index === rows.length - 1;
    const components = isOpen ? [...row.components].sort((a, b) => b.neatShare - a.neatShare) : [];
    return [
      {
        type: 'row',
        key: row.item.id,
        overCeilingMaterials: overCeilingMaterials.filter((material) =>
          containsMaterial(row, material),
        ),
        isOpen,
        isFirst: index === 0,
        isLast: isLastRow && components.length === 0,
      },
      ...components.map((component, componentIndex) => ({
        type: 'component' as const,
        key: `${row.item.id}/${component.material.id}/${component.tier}`,
        component,
        isLast: isLastRow && componentIndex === components.length - 1,
      })),
    ];
  }

  const sectionEntries = SECTION_TITLES.flatMap((title): ListEntry[] => {
    const rows = composition.rows.filter((row) => getSectionTitle(row) === title);
    if (rows.length === 0) return [];
    const tier = TIERS.find((candidate) => candidate === title);
    return [
      { type: 'section', key: `section/${title}`, title, tier },
      ...rows.flatMap(createRowEntries),
    ];
  });
  // An entry and not the list's header, because the list mounts a full screen of rows below a header.
  return [{ type: 'overview', key: 'overview' }, ...sectionEntries];
}

function getSectionTitle({ item }: ComposedRow): SectionTitle {
  if ('materialId' in item) return item.tier;
  return 'solvent' in item ? 'Solvents' : 'Accords';
}

function containsMaterial({ components }: ComposedRow, { id }: Material): boolean {
  return components.some(({ material, neatShare }) => material.id === id && neatShare > 0);
}
