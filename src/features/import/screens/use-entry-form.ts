import { useState } from 'react';
import type { z } from 'zod';
import { parseNumberInput } from '@/shared/format/parse-number-input';
import { validateInput, type InputResult } from '@/shared/format/validate-input';
import { dilutionPercentSchema } from '@/shared/formulation/records/field-schemas';
import { partsSchema } from '@/shared/formulation/records/formula-item';
import { materialSchema } from '@/shared/formulation/records/material';
import type { Solvent, Tier } from '@/shared/formulation/vocabulary';
import { useServices } from '@/shared/services';
import { useFormatter } from '@/shared/use-formatter';
import { findSolvent } from '../reading/solvents';
import type { RowEdit } from '../review/decisions';
import type { ReviewMaterial, ReviewRow } from '../review/review';

interface EntryValues {
  name: string;
  partsText: string;
  dilutionText: string;
  diluent: Solvent;
  /** Absent until the user chooses one, so that the tier follows the match. */
  tier?: Tier;
}

interface EntryForm {
  values: EntryValues;
  solvent?: Solvent;
  isDiluted: boolean;
  errors: { name?: string; parts?: string; dilution?: string };
  changeValues(values: Partial<EntryValues>): void;
  /** Returns the edit, or `undefined` after showing the errors. */
  submitEntry(): RowEdit | undefined;
}

export function useEntryForm(entry: ReviewRow | ReviewMaterial): EntryForm {
  const { locale } = useServices();
  const { formatEditable } = useFormatter();
  const row = 'fields' in entry ? undefined : entry;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [values, setValues] = useState<EntryValues>({
    name: entry.name,
    partsText: row?.parts === undefined ? '' : formatEditable(row.parts),
    dilutionText: formatEditable(row?.dilutionPercent ?? 100),
    diluent: row?.diluent ?? 'Alcohol96',
  });

  const parseField = (text: string, schema: z.ZodType<number>): InputResult<number> =>
    parseNumberInput(text, locale, schema);
  const name = validateInput(materialSchema.shape.name, values.name.trim());
  const parts = parseField(values.partsText, partsSchema);
  const dilution = parseField(values.dilutionText, dilutionPercentSchema);
  const solvent = values.name === entry.name ? entry.solvent : findSolvent(values.name);

  function submitEntry(): RowEdit | undefined {
    setIsSubmitted(true);
    if (!name.isValid) return undefined;
    const edit: RowEdit = {
      name: name.value,
      isChecked: true,
      disposal: undefined,
      ...(values.tier && { tier: values.tier }),
    };
    if (!row) return edit;
    if (!parts.isValid || !dilution.isValid) return undefined;
    const dilutionPercent = solvent ? 100 : dilution.value;
    return {
      ...edit,
      parts: parts.value,
      unit: row.unit,
      dilutionPercent,
      diluent: values.diluent,
      solvent,
    };
  }

  const getError = (result: InputResult<unknown>): string | undefined =>
    isSubmitted && !result.isValid ? result.message : undefined;
  return {
    values,
    solvent,
    isDiluted: dilution.isValid && dilution.value < 100,
    errors: { name: getError(name), parts: getError(parts), dilution: getError(dilution) },
    changeValues: (changedValues) => setValues({ ...values, ...changedValues }),
    submitEntry,
  };
}
