import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { isValidCasNumber } from '@/shared/formulation/cas-number';
import type { Material } from '@/shared/formulation/records/material';
import type { SafetyAssessment } from '@/shared/formulation/safety/assess-safety';
import { getMaterialHref } from '@/shared/routes';
import { Icon } from '@/shared/ui/icon';
import { ListRow } from '@/shared/ui/list-row';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

export function UncheckedRow({ material }: { material: Material }): ReactElement {
  return (
    <ListRow
      title={material.name}
      subtitle={describeMissingData(material)}
      leading={<Icon icon={CircleQuestionMark} color="warning" />}
      onPress={() => router.push(getMaterialHref(material.id, 'edit'))}
    />
  );
}

export function NaturalRow({ material }: { material: Material }): ReactElement {
  return (
    <ListRow title={material.name} onPress={() => router.push(getMaterialHref(material.id))} />
  );
}

export function NoteRow({ note }: { note: SafetyAssessment['notes'][number] }): ReactElement {
  const materialNames = note.sources.map(({ material }) => material.name).join(', ');
  return <ListRow title={note.name} subtitle={`${note.conditions} From ${materialNames}.`} />;
}

export function AllergenRow({
  allergen,
}: {
  allergen: SafetyAssessment['allergens'][number];
}): ReactElement {
  const format = useFormatter();
  return (
    <ListRow
      title={allergen.labelName}
      subtitle={allergen.sources.map(({ material }) => material.name).join(' · ')}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {format.formatAmount(allergen.levelPercent)}%
        </Text>
      }
    />
  );
}

function describeMissingData({ casNumber }: Material): string {
  if (casNumber.trim() === '') return 'No CAS number or constituents yet';
  if (!isValidCasNumber(casNumber)) return 'Its CAS number is not valid';
  return 'Add its constituents, or mark it as a single aroma chemical';
}
