import type { ComponentType, ReactElement } from 'react';
import type { Material } from '@/shared/formulation/records/material';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { useMaterial } from './use-material';

interface MaterialLoaderProps {
  materialId: string;
  screen: ComponentType<{ material: Material }>;
}

/** Renders `screen` for the route's material, or "not found". */
export function MaterialLoader({
  materialId,
  screen: MaterialScreen,
}: MaterialLoaderProps): ReactElement {
  const material = useMaterial(materialId);
  return material ? <MaterialScreen material={material} /> : <NotFoundScreen subject="Material" />;
}
