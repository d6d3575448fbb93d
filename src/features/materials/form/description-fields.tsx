import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useOpenRequest } from '@/data/requests/use-request';
import { Card } from '@/shared/ui/card';
import { Chip } from '@/shared/ui/chip';
import { Section } from '@/shared/ui/section';
import { ChipGroup } from '../chip-group';
import { FormTextField } from '../fields/form-fields';
import { getChipLabel } from '../material-chip';
import { useMaterials } from '../use-material';
import type { MaterialForm } from './material-form-schema';

export function DescriptionFields({ form }: { form: MaterialForm }): ReactElement {
  const { control } = form;
  return (
    <>
      <Section title="Pairs with">
        <PairingField form={form} />
      </Section>
      <Section title="Description">
        <Card>
          <FormTextField
            control={control}
            name="odorDescriptors"
            label="Smells"
            hint="Separated by commas: fig leaf, green, milky"
            autoCapitalize="none"
          />
          <FormTextField
            control={control}
            name="aliases"
            label="Other names"
            hint="One per line. Search and import recognize them."
            autoCorrect={false}
            multiline
          />
          <FormTextField control={control} name="notes" label="Notes" multiline />
        </Card>
      </Section>
    </>
  );
}

function PairingField({ form: { control } }: { form: MaterialForm }): ReactElement {
  const openRequest = useOpenRequest();
  const { value: pairingIds, onChange } = useController({ control, name: 'pairingIds' }).field;
  const pairings = useMaterials(pairingIds);

  function choosePairings(): void {
    openRequest({
      kind: 'picker',
      title: 'Pairs with',
      allowsMultiple: true,
      onPick(sources) {
        const pickedIds = sources.flatMap((source) =>
          'materialId' in source ? source.materialId : [],
        );
        onChange([...new Set([...pairingIds, ...pickedIds])]);
        return true;
      },
    });
  }

  return (
    <ChipGroup>
      {pairings.map((pairing) => (
        <Chip
          key={pairing.id}
          label={getChipLabel(pairing)}
          accessibilityLabel={`Remove ${pairing.name}`}
          icon={X}
          onPress={() => onChange(pairingIds.filter((id) => id !== pairing.id))}
        />
      ))}
      <Chip label="Add pairings" icon={Plus} isDashed onPress={choosePairings} />
    </ChipGroup>
  );
}
