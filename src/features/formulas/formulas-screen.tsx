import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteFormula } from '@/data/workspace/use-delete-formula';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { TabHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { SearchField } from '@/shared/ui/search-field';
import { VirtualList } from '@/shared/ui/virtual-list';
import { FamilyCard } from './family-card';
import { loadListEntries, type ListEntry } from './list-entries';
import { TrialRow } from './trial-row';

const PAGE_SIZE = 30;

const openNewFormula = (): void => router.push('/sheets/new-formula');
const openImport = (): void => router.push('/import');

export function FormulasScreen({ reminder }: { reminder: ReactNode }): ReactElement {
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [searchText, setSearchText] = useState('');
  const [familyLimit, setFamilyLimit] = useState(PAGE_SIZE);
  const [expandedRootIds, setExpandedRootIds] = useState<string[]>([]);
  const { requestDeletion, dialog } = useDeleteFormula();
  const entries = useFocusedQuery(({ database }) =>
    loadListEntries(database, { searchText, familyLimit, expandedRootIds }),
  );

  function changeSearchText(text: string): void {
    setSearchText(text);
    setFamilyLimit(PAGE_SIZE);
    listRef.current?.scrollToTop();
  }

  function toggleFamily(rootId: string): void {
    setExpandedRootIds((ids) =>
      ids.includes(rootId) ? ids.filter((id) => id !== rootId) : [...ids, rootId],
    );
  }

  function loadNextPage(): void {
    if (entries.length >= familyLimit) setFamilyLimit(familyLimit + PAGE_SIZE);
  }

  if (entries.length === 0 && searchText === '') return <NoFormulasScreen />;
  return (
    <Screen
      isTab
      isScrollable={false}
      header={<ListHeader searchText={searchText} onSearch={changeSearchText} />}
    >
      <VirtualList
        ref={listRef}
        data={entries}
        getItemType={(entry) => entry.kind}
        renderItem={({ item }) =>
          item.kind === 'family' ? (
            <FamilyCard {...item} onToggle={toggleFamily} onDelete={requestDeletion} />
          ) : (
            <TrialRow {...item} onDelete={requestDeletion} />
          )
        }
        onEndReached={loadNextPage}
        ListHeaderComponent={<>{reminder}</>}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No formula found"
            message={`No name contains “${searchText.trim()}”.`}
          >
            <Button
              label="Show all formulas"
              variant="secondary"
              onPress={() => changeSearchText('')}
            />
          </EmptyState>
        }
      />
      {dialog}
    </Screen>
  );
}

function ListHeader({
  searchText,
  onSearch,
}: {
  searchText: string;
  onSearch(text: string): void;
}): ReactElement {
  return (
    <>
      <TabHeader
        title="Formulas"
        actions={
          <>
            <IconButton icon={Download} label="Import" variant="tonal" onPress={openImport} />
            <IconButton
              icon={Plus}
              label="New formula"
              variant="primary"
              onPress={openNewFormula}
            />
          </>
        }
      />
      <View style={styles.search}>
        <SearchField label="Search formulas" value={searchText} onChange={onSearch} />
      </View>
    </>
  );
}

function NoFormulasScreen(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Formulas" />}>
      <EmptyState
        title="No formulas yet"
        message="Start with a few materials and see how they unfold over a day."
      >
        <Button label="New formula" icon={Plus} onPress={openNewFormula} />
        <Button label="Import a formula" variant="secondary" onPress={openImport} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
