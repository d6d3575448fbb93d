import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { Material } from '@/shared/formulation/records/material';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { goBack } from '@/shared/ui/go-back';
import { BackHeader } from '@/shared/ui/header';
import { Screen } from '@/shared/ui/screen';
import { MaterialFormScreen } from './material-form-screen';

export function EditMaterialScreen({ material }: { material: Material }): ReactElement {
  if (material.isCustom) {
    return <MaterialFormScreen title="Edit material" initialMaterial={material} onSaved={goBack} />;
  }
  return (
    <Screen header={<BackHeader title="Edit material" />}>
      <EmptyState
        icon={Lock}
        title="This one is built in"
        message={`${material.name} can’t be changed, but a copy of it can.`}
      >
        <Button
          label="Duplicate as custom"
          onPress={() =>
            router.replace({ pathname: '/materials/new', params: { sourceId: material.id } })
          }
        />
      </EmptyState>
    </Screen>
  );
}
