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

/** A built-in name is unique without its bracketed origin or grade; a custom one may not be. */
export function getChipLabel({ name, isCustom }: Material): string {
  return isCustom ? name : name.replace(/ \(.*\)$/, '');
}

export function MaterialChip({ material, ...props }: MaterialChipProps): ReactElement {
  const { icon, color } = FAMILY_EMBLEMS[material.family];
  return (
    <Chip
      label={getChipLabel(material)}
      accessibilityLabel={material.name}
      icon={icon}
      iconColor={color}
      {...props}
    />
  );
}
