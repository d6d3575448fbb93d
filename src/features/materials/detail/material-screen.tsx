import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Material } from '@/shared/formulation/records/material';
import { getMaterialHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { Card, ListCard } from '@/shared/ui/card';
import { goBack } from '@/shared/ui/go-back';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { ListRow } from '@/shared/ui/list-row';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { ChipGroup } from '../chip-group';
import { MaterialChip } from '../material-chip';
import { useMaterial, useMaterials } from '../use-material';
import { DeleteMaterialDialog } from './delete-material-dialog';
import { InventorySection } from './inventory-section';
import { MaterialHeading } from './material-heading';
import { PropertyCards } from './property-cards';
import { SafetySection } from './safety-section';

export function MaterialScreen({ materialId }: { materialId: string }): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  // Keeps the content in place while the screen slides away after a deletion.
  const [deletedMaterial, setDeletedMaterial] = useState<Material>();
  const material = useMaterial(materialId) ?? deletedMaterial;
  if (!material) return <NotFoundScreen subject="Material" />;

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit material"
      onPress={() => router.push(getMaterialHref(materialId, 'edit'))}
    />
  );
  return (
    <Screen
      header={<BackHeader actions={material.isCustom && editButton} />}
      footer={
        <Button
          label="Add to a formula"
          icon={Plus}
          onPress={() => router.push(getMaterialHref(materialId, 'add-to-formula'))}
        />
      }
    >
      <MaterialHeading material={material} />
      <PropertyCards material={material} />
      <PairingSection pairingIds={material.pairingIds} />
      <InventorySection materialId={materialId} />
      <SafetySection material={material} />
      <TextSection title="Other names" text={material.aliases.join('\n')} />
      <TextSection title="Notes" text={material.notes} />
      <ListCard>
        <ListRow
          icon={Copy}
          title={material.isCustom ? 'Duplicate' : 'Duplicate as custom'}
          onPress={() =>
            router.push({ pathname: '/materials/new', params: { sourceId: materialId } })
          }
        />
        {material.isCustom && (
          <ListRow
            icon={Trash}
            title="Delete material"
            color="danger"
            trailing={null}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ListCard>
      {isDeleting && (
        <DeleteMaterialDialog
          material={material}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => {
            setDeletedMaterial(material);
            goBack();
          }}
        />
      )}
    </Screen>
  );
}

function PairingSection({ pairingIds }: { pairingIds: string[] }): ReactElement | null {
  const pairings = useMaterials(pairingIds);
  if (pairings.length === 0) return null;
  return (
    <Section title="Pairs with">
      <ChipGroup>
        {pairings.map((pairing) => (
          <MaterialChip
            key={pairing.id}
            material={pairing}
            onPress={() => router.push(getMaterialHref(pairing.id))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (text.trim() === '') return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
