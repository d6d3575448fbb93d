import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/shared/ui/empty-state';
import { goBack } from '@/shared/ui/go-back';
import { BackHeader } from '@/shared/ui/header';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { SearchField } from '@/shared/ui/search-field';
import { ListControls } from '../list/list-controls';
import { ResultList } from '../list/result-list';
import { useRunOnce } from '../use-run-once';

interface LookupScreenProps<Entry> {
  title: string;
  searchLabel: string;
  noResultsMessage: string;
  searchEntries(query: string): readonly Entry[];
  describeEntry(entry: Entry): string;
  onPick(entry: Entry): void;
}

/** One choice from a searchable reference table. */
export function LookupScreen<Entry extends { name: string }>({
  title,
  searchLabel,
  noResultsMessage,
  searchEntries,
  describeEntry,
  onPick,
}: LookupScreenProps<Entry>): ReactElement {
  const [query, setQuery] = useState('');
  const runOnce = useRunOnce();

  function pickEntry(entry: Entry): boolean {
    onPick(entry);
    goBack();
    return true;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BackHeader title={title} />
          <ListControls>
            <SearchField label={searchLabel} value={query} onChange={setQuery} />
          </ListControls>
        </>
      }
    >
      <ResultList
        items={searchEntries(query)}
        searchKey={query}
        renderRow={(entry) => (
          <ListRow
            title={entry.name}
            subtitle={describeEntry(entry)}
            trailing={null}
            onPress={() => runOnce(() => pickEntry(entry))}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="Nothing found" message={noResultsMessage} />
        }
      />
    </Screen>
  );
}
