import type { ReactElement } from 'react';
import type { Material } from '@/shared/formulation/records/material';
import { ListCard } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { RadioRow } from '@/shared/ui/radio-row';

interface MatchChoiceProps {
  matchedMaterial?: Material;
  suggestedMaterial?: Material;
  /** `null` creates a material. */
  value: Material | null;
  onChange(material: Material | null): void;
  onBrowse(): void;
}

export function MatchChoice({
  matchedMaterial,
  suggestedMaterial,
  value,
  onChange,
  onBrowse,
}: MatchChoiceProps): ReactElement {
  const material = matchedMaterial ?? suggestedMaterial;
  if (!material) {
    return (
      <ListCard>
        <ListRow
          title="Added as a new material"
          subtitle="Match one of yours instead"
          onPress={onBrowse}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <RadioRow
        title={material.name}
        subtitle={matchedMaterial ? undefined : 'Only a similar name'}
        isSelected={value?.id === material.id}
        onPress={() => onChange(material)}
      />
      <RadioRow
        title="Add as a new material"
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      <ListRow title="Choose another material" onPress={onBrowse} />
    </ListCard>
  );
}
