import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Composition } from '@/shared/formulation/composition';
import { getMaterialSource } from '@/shared/formulation/material-source';
import type { Material } from '@/shared/formulation/records/material';
import { SPACING } from '@/shared/theme/tokens';
import { ChipScroller } from '@/shared/ui/chip';
import { Column } from '@/shared/ui/layout';
import { SectionHeader } from '@/shared/ui/section';
import { MaterialRow } from '../list/catalog-row';
import { NoMatchingMaterials } from '../list/no-matching-materials';
import { ResultList } from '../list/result-list';
import type { MaterialFilter } from '../list/search-materials';
import { useMaterialSearch } from '../list/use-material-search';
import { MaterialChip } from '../material-chip';
import { suggestPairings } from './suggest-pairings';
import type { Selection } from './use-selection';

interface MaterialChoicesProps {
  filter: MaterialFilter;
  composition: Composition | undefined;
  selection: Selection;
  onClearChips(): void;
  onCreate(): void;
}

export function MaterialChoices({
  filter,
  composition,
  selection,
  onClearChips,
  onCreate,
}: MaterialChoicesProps): ReactElement {
  const materials = useMaterialSearch(filter);
  const suggestedIds =
    composition && filter.query === ''
      ? suggestPairings(composition.neatMaterials.map(({ material }) => material))
      : [];
  const suggestions = suggestedIds.flatMap(
    (id) => materials.find((match) => match.id === id) ?? [],
  );
  return (
    <ResultList
      items={materials}
      searchKey={JSON.stringify(filter)}
      renderRow={(material) => (
        <MaterialRow material={material} {...selection.getRowState(getMaterialSource(material))} />
      )}
      ListHeaderComponent={<Suggestions materials={suggestions} selection={selection} />}
      ListEmptyComponent={
        <NoMatchingMaterials filter={filter} onClearChips={onClearChips} onCreate={onCreate} />
      }
    />
  );
}

function Suggestions({
  materials,
  selection,
}: {
  materials: Material[];
  selection: Selection;
}): ReactElement | null {
  if (materials.length === 0) return null;
  return (
    <Column gap="xs" style={styles.suggestions}>
      <SectionHeader title="Pairs with this formula" />
      <ChipScroller>
        {materials.map((material) => {
          const { isSelected, onPress } = selection.getRowState(getMaterialSource(material));
          return (
            <MaterialChip
              key={material.id}
              material={material}
              accessibilityLabel={`Suggested: ${material.name}`}
              isSelected={isSelected}
              onPress={onPress}
            />
          );
        })}
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingBottom: SPACING.sm } });
