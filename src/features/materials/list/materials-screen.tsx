import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { getMaterialHref } from '@/shared/routes';
import { TabHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { Row } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/screen';
import { SearchField } from '@/shared/ui/search-field';
import { MaterialRow } from './catalog-row';
import { FilterChips, type ChipFilter } from './filter-chips';
import { ListControls } from './list-controls';
import { NoMatchingMaterials } from './no-matching-materials';
import { ResultList } from './result-list';
import { useMaterialSearch } from './use-material-search';

export function MaterialsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [chipFilter, setChipFilter] = useState<ChipFilter>({});
  const filter = { ...chipFilter, query };
  const materials = useMaterialSearch(filter);
  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <>
          <TabHeader title="Materials" actions={<HeaderActions />} />
          <ListControls>
            <SearchField label="Name, CAS or smell" value={query} onChange={setQuery} />
            <FilterChips filter={chipFilter} onChange={setChipFilter} />
          </ListControls>
        </>
      }
    >
      <ResultList
        items={materials}
        searchKey={JSON.stringify(filter)}
        renderRow={(material) => (
          <MaterialRow
            material={material}
            onPress={() => router.push(getMaterialHref(material.id))}
          />
        )}
        ListEmptyComponent={
          <NoMatchingMaterials
            filter={filter}
            onClearChips={() => setChipFilter({})}
            onCreate={() => router.push({ pathname: '/materials/new', params: { query } })}
          />
        }
      />
    </Screen>
  );
}

function HeaderActions(): ReactElement {
  return (
    <Row gap="xs">
      <IconButton
        icon={Download}
        label="Import materials"
        variant="tonal"
        onPress={() => router.push('/import')}
      />
      <IconButton
        icon={Share}
        label="Export materials"
        variant="tonal"
        onPress={() => router.push('/sheets/export-materials')}
      />
      <IconButton
        icon={Plus}
        label="New material"
        variant="primary"
        onPress={() => router.push('/materials/new')}
      />
    </Row>
  );
}
