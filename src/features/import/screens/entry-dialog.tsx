import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useOpenRequest } from '@/data/requests/use-request';
import { useWorkspace } from '@/data/workspace/workspace-context';
import type { Material } from '@/shared/formulation/records/material';
import { ListCard } from '@/shared/ui/card';
import { Chip } from '@/shared/ui/chip';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { Dialog } from '@/shared/ui/dialog';
import { Column, Row } from '@/shared/ui/layout';
import { SOLVENT_OPTIONS, TIER_OPTIONS } from '@/shared/ui/options';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { SelectRow } from '@/shared/ui/select';
import { TextField } from '@/shared/ui/text-field';
import { chooseMaterial, editRows, type RowEdit } from '../review/decisions';
import { resolveMatch } from '../review/resolve-match';
import type { ReviewMaterial, ReviewRow } from '../review/review';
import { quoteText } from './describe-problem';
import { MatchChoice } from './match-choice';
import { useEntryForm } from './use-entry-form';
import type { ReviewSession } from './use-review-session';

interface EntryDialogProps {
  entry: ReviewRow | ReviewMaterial;
  session: ReviewSession;
  onClose(): void;
}

export function EntryDialog({ entry, session, onClose }: EntryDialogProps): ReactElement {
  const { store } = useWorkspace();
  const openRequest = useOpenRequest();
  const { values, solvent, isDiluted, errors, changeValues, submitEntry } = useEntryForm(entry);
  const [chosenMaterial, setChosenMaterial] = useState<Material | null>();
  const row = 'fields' in entry ? undefined : entry;
  const match =
    values.name === entry.name ? entry.match : resolveMatch(session.context, values.name.trim());
  const material = chosenMaterial === undefined ? (match.material ?? null) : chosenMaterial;

  function applyEdit(edit: RowEdit): void {
    session.updateDecisions((decisions) => editRows(decisions, [entry.key], edit));
    onClose();
  }

  function applyMatch(nextMaterial: Material | null): void {
    session.updateDecisions((decisions) => chooseMaterial(decisions, match.nameKey, nextMaterial));
  }

  function saveEntry(): boolean {
    const edit = submitEntry();
    if (!edit) return false;
    if (chosenMaterial !== undefined) applyMatch(chosenMaterial);
    applyEdit(edit);
    return true;
  }

  function browseMaterials(): void {
    if (!saveEntry()) return;
    openRequest({
      kind: 'picker',
      title: 'Choose a match',
      allowsMultiple: false,
      onPick: ([source]) => {
        // Read at the time of the pick, because the picker can create a material.
        const picked =
          source && 'materialId' in source && store.getState().materialsById.get(source.materialId);
        if (picked) applyMatch(picked);
        return Boolean(picked);
      },
    });
  }

  const editTitle = row ? 'Edit row' : 'Edit material';
  return (
    <Dialog
      title={entry.fault ? 'Check this line' : editTitle}
      message={
        entry.fault
          ? `${quoteText(entry.sourceText)} ${entry.fault}.`
          : `Read from ${quoteText(entry.sourceText)}`
      }
      actions={[
        { label: !row && entry.fault ? 'Import what was read' : 'Save', onPress: saveEntry },
      ]}
      onClose={onClose}
    >
      <Column gap="md">
        <Row isWrapping>
          {row?.mayBeTitle && (
            <Chip
              isFlexible
              label="Use as the title"
              onPress={() => applyEdit({ disposal: 'title' })}
            />
          )}
          {row && (
            <Chip
              isFlexible
              label="Keep as a note"
              icon={NotebookPen}
              onPress={() => applyEdit({ disposal: 'note' })}
            />
          )}
          <Chip
            isFlexible
            label="Leave out"
            icon={X}
            onPress={() => applyEdit({ disposal: 'leftOut' })}
          />
        </Row>
        <TextField
          label="Name"
          value={values.name}
          error={errors.name}
          autoCorrect={false}
          onChangeText={(name) => changeValues({ name })}
        />
        {row && (
          <ListCard>
            <DecimalRow
              label="Amount"
              unit={row.unit}
              value={values.partsText}
              error={errors.parts}
              onChangeText={(partsText) => changeValues({ partsText })}
            />
            {!solvent && (
              <DecimalRow
                label="Dilution"
                unit="%"
                value={values.dilutionText}
                error={errors.dilution}
                onChangeText={(dilutionText) => changeValues({ dilutionText })}
              />
            )}
            {!solvent && isDiluted && (
              <SelectRow
                title="Diluted in"
                options={SOLVENT_OPTIONS}
                value={values.diluent}
                onChange={(diluent) => changeValues({ diluent })}
              />
            )}
          </ListCard>
        )}
        {!solvent && (row || !material) && (
          <SegmentedControl
            label="Tier"
            options={TIER_OPTIONS}
            value={values.tier ?? entry.tier}
            onChange={(tier) => changeValues({ tier })}
          />
        )}
        {!solvent && (
          <MatchChoice
            matchedMaterial={match.material ?? session.context.matchMaterial(values.name).material}
            suggestedMaterial={session.suggestMaterial(values.name)}
            value={material}
            onChange={setChosenMaterial}
            onBrowse={browseMaterials}
          />
        )}
      </Column>
    </Dialog>
  );
}
