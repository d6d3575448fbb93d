import type { ReactElement } from 'react';
import type { Material } from '@/shared/formulation/records/material';
import { Chip } from '@/shared/ui/chip';
import { FAMILY_EMBLEMS } from '@/shared/ui/icon-tile';

interface MaterialChipProps {
  material: Material;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress(): void;
}

export function MaterialChip({ material, ...props }: MaterialChipProps): ReactElement {
  const { icon, color } = FAMILY_EMBLEMS[material.family];
  return <Chip label={material.name} icon={icon} iconColor={color} {...props} />;
}
