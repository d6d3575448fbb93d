import { useState, type ReactElement } from 'react';
import type { PickerRequest } from '@/data/requests/request';
import type { FormulaItem, ItemSource } from '@/shared/formulation/records/formula-item';
import { goBack } from '@/shared/ui/go-back';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';
import type { RowState } from '../list/catalog-row';
import { useRunOnce } from '../use-run-once';

export interface Selection {
  /** In the order of selection. */
  sources: ItemSource[];
  getRowState(source: ItemSource): RowState;
  confirmSelection(): void;
  /** Asks before a selection is abandoned; for the caller to render. */
  dialog: ReactElement | null;
}

function getSourceKey(source: ItemSource): string {
  if ('materialId' in source) return `material:${source.materialId}`;
  return 'solvent' in source ? `solvent:${source.solvent}` : `accord:${source.accordFormulaId}`;
}

/** A press toggles a row of a multiple choice, and answers a single choice at once. */
export function useSelection(request: PickerRequest, items: readonly FormulaItem[]): Selection {
  const [sources, setSources] = useState<ItemSource[]>([]);
  const runOnce = useRunOnce();
  const discardGuard = useDiscardGuard(sources.length > 0);
  const selectedKeys = new Set(sources.map(getSourceKey));
  const formulaKeys = new Set(items.map(getSourceKey));

  function submitSources(pickedSources: ItemSource[]): void {
    runOnce(() => {
      if (!request.onPick(pickedSources)) return false;
      discardGuard.markSaved();
      goBack();
      return true;
    });
  }

  function toggleSource(source: ItemSource): void {
    setSources((current) => {
      const others = current.filter((other) => getSourceKey(other) !== getSourceKey(source));
      return others.length < current.length ? others : [...current, source];
    });
  }

  return {
    sources,
    getRowState: (source) => ({
      isSelected: request.allowsMultiple ? selectedKeys.has(getSourceKey(source)) : undefined,
      isInFormula: formulaKeys.has(getSourceKey(source)),
      onPress: () => (request.allowsMultiple ? toggleSource(source) : submitSources([source])),
    }),
    confirmSelection: () => submitSources(sources),
    dialog: discardGuard.dialog,
  };
}
