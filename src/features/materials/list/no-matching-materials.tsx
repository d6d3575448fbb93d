import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import type { MaterialFilter } from './search-materials';

interface NoMatchingMaterialsProps {
  filter: MaterialFilter;
  onClearChips(): void;
  onCreate(): void;
}

export function NoMatchingMaterials({
  filter: { query, family, isInStockOnly },
  onClearChips,
  onCreate,
}: NoMatchingMaterialsProps): ReactElement {
  if (isInStockOnly && query.trim() === '') {
    return (
      <EmptyState
        icon={PackageOpen}
        title="Nothing in stock here"
        message="Open a material and enter how much you have under My shelf."
      >
        <Button label="Show all materials" variant="secondary" onPress={onClearChips} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No materials found"
      message="Try another name, CAS number or smell, or add it as your own."
    >
      <Button label="Add it as my own" icon={Plus} onPress={onCreate} />
      {(family || isInStockOnly) && (
        <Button label="Clear filters" variant="secondary" onPress={onClearChips} />
      )}
    </EmptyState>
  );
}
