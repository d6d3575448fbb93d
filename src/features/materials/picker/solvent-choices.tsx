import type { ReactElement } from 'react';
import { SOLVENT_PROPERTIES, SOLVENTS, type Solvent } from '@/shared/formulation/vocabulary';
import { SOLVENT_EMBLEM } from '@/shared/ui/icon-tile';
import { CatalogRow } from '../list/catalog-row';
import { ResultList } from '../list/result-list';
import type { Selection } from './use-selection';

const FULL_NAMES: Record<Solvent, string> = {
  Alcohol96: 'Perfumer’s ethanol',
  DPG: 'Dipropylene glycol',
  Jojoba: 'Golden jojoba oil',
  IPM: 'Isopropyl myristate',
  TEC: 'Triethyl citrate',
  DEP: 'Diethyl phthalate',
  PG: 'Propylene glycol',
};

export function SolventChoices({ selection }: { selection: Selection }): ReactElement {
  return (
    <ResultList
      items={SOLVENTS}
      renderRow={(solvent) => (
        <CatalogRow
          emblem={SOLVENT_EMBLEM}
          title={SOLVENT_PROPERTIES[solvent].name}
          subtitle={FULL_NAMES[solvent]}
          {...selection.getRowState({ solvent })}
        />
      )}
    />
  );
}
