import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRequest } from '@/data/requests/use-request';
import { isValidCasNumber, normalizeCasNumber } from '@/shared/formulation/cas-number';
import { createEstimatedMaterial, type Material } from '@/shared/formulation/records/material';
import { getMaterialHref } from '@/shared/routes';
import { useServices } from '@/shared/services';
import { goBack } from '@/shared/ui/go-back';
import { useMaterial } from '../use-material';
import { copyMaterial } from './copy-material';
import { MaterialFormScreen } from './material-form-screen';

interface NewMaterialParameters {
  /** A search that found nothing: it fills the name, or the CAS number if it is one. */
  query?: string;
  /** The material to duplicate. */
  sourceId?: string;
  /** Set by the picker, which selects the saved material. */
  requestId?: string;
}

export function NewMaterialScreen({
  query = '',
  sourceId = '',
  requestId = '',
}: NewMaterialParameters): ReactElement {
  const { createId, getCurrentTime } = useServices();
  const request = useRequest('newMaterial', requestId);
  const source = useMaterial(sourceId);
  const [initialMaterial] = useState(() => {
    const fields = { id: createId(), createdAt: getCurrentTime().toISOString() };
    return source ? copyMaterial(source, fields) : createDraft(request?.query ?? query, fields);
  });

  function handleSaved(material: Material): void {
    if (request) {
      goBack();
      request.onCreate(material);
    } else {
      router.replace(getMaterialHref(material.id));
    }
  }

  return (
    <MaterialFormScreen
      title="New material"
      initialMaterial={initialMaterial}
      onSaved={handleSaved}
    />
  );
}

function createDraft(query: string, fields: Pick<Material, 'id' | 'createdAt'>): Material {
  const material = createEstimatedMaterial({ ...fields, name: '', defaultTier: 'Heart' });
  return isValidCasNumber(query)
    ? { ...material, casNumber: normalizeCasNumber(query) }
    : { ...material, name: query.trim() };
}
