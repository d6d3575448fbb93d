import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { FAMILIES } from '@/shared/formulation/vocabulary';
import { Chip, ChipScroller } from '@/shared/ui/chip';
import { FAMILY_EMBLEMS } from '@/shared/ui/icon-tile';
import type { MaterialFilter } from './search-materials';

export type ChipFilter = Omit<MaterialFilter, 'query'>;

interface FilterChipsProps {
  filter: ChipFilter;
  onChange(filter: ChipFilter): void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { family: selectedFamily, isInStockOnly = false } = filter;
  return (
    <ChipScroller>
      <Chip
        label="All"
        isSelected={!selectedFamily && !isInStockOnly}
        onPress={() => onChange({})}
      />
      <Chip
        label="In stock"
        icon={PackageCheck}
        isSelected={isInStockOnly}
        onPress={() => onChange({ ...filter, isInStockOnly: !isInStockOnly })}
      />
      {FAMILIES.map((family) => (
        <Chip
          key={family}
          label={family}
          icon={FAMILY_EMBLEMS[family].icon}
          iconColor={FAMILY_EMBLEMS[family].color}
          isSelected={family === selectedFamily}
          onPress={() =>
            onChange({ ...filter, family: family === selectedFamily ? undefined : family })
          }
        />
      ))}
    </ChipScroller>
  );
}
