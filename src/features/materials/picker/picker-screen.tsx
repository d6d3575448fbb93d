import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { PickerRequest } from '@/data/requests/request';
import { useOpenRequest, useRequest } from '@/data/requests/use-request';
import { loadComposition } from '@/data/workspace/load-composition';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { getMaterialSource } from '@/shared/formulation/material-source';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { BackHeader } from '@/shared/ui/header';
import { IconButton } from '@/shared/ui/icon-button';
import { ACCORD_EMBLEM } from '@/shared/ui/icon-tile';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { SearchField } from '@/shared/ui/search-field';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { useFormatter } from '@/shared/use-formatter';
import { FilterChips, type ChipFilter } from '../list/filter-chips';
import { FormulaChoiceList } from '../list/formula-choice-list';
import { ListControls } from '../list/list-controls';
import { MaterialChoices } from './material-choices';
import { SolventChoices } from './solvent-choices';
import { useSelection, type Selection } from './use-selection';

const TABS = ['Materials', 'Accords', 'Solvents'] as const;
const TAB_OPTIONS = TABS.map((value) => ({ value, label: value }));

export function PickerScreen({ requestId }: { requestId: string }): ReactElement {
  const request = useRequest('picker', requestId);
  return request ? <Picker request={request} /> : <NotFoundScreen subject="Page" />;
}

function Picker({ request }: { request: PickerRequest }): ReactElement {
  const { title, formulaId, allowsMultiple, initialQuery = '' } = request;
  const openRequest = useOpenRequest();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Materials');
  const [query, setQuery] = useState(initialQuery);
  const [chipFilter, setChipFilter] = useState<ChipFilter>({});
  const composition = useFocusedQuery((state) =>
    formulaId === undefined ? undefined : loadComposition(state, formulaId),
  );
  const selection = useSelection(request, composition?.formula.items ?? []);

  function createMaterial(): void {
    openRequest({
      kind: 'newMaterial',
      query,
      onCreate(material) {
        setTab('Materials');
        setChipFilter({});
        setQuery(material.name);
        selection.getRowState(getMaterialSource(material)).onPress();
      },
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BackHeader
            title={title}
            actions={<IconButton icon={Plus} label="New material" onPress={createMaterial} />}
          />
          <ListControls>
            {composition && (
              <SegmentedControl
                label="Show"
                options={TAB_OPTIONS}
                value={tab}
                onChange={(value) => setTab(value)}
              />
            )}
            {tab !== 'Solvents' && (
              <SearchField
                label={tab === 'Materials' ? 'Name, CAS or smell' : 'Accord or formula name'}
                value={query}
                onChange={setQuery}
              />
            )}
            {tab === 'Materials' && <FilterChips filter={chipFilter} onChange={setChipFilter} />}
          </ListControls>
        </>
      }
      footer={allowsMultiple && <ConfirmButton selection={selection} />}
    >
      {tab === 'Materials' && (
        <MaterialChoices
          filter={{ ...chipFilter, query }}
          composition={composition}
          selection={selection}
          onClearChips={() => setChipFilter({})}
          onCreate={createMaterial}
        />
      )}
      {tab === 'Accords' && (
        <FormulaChoiceList
          query={query}
          order="accordsFirst"
          excludedId={formulaId}
          getRowState={({ id }) => selection.getRowState({ accordFormulaId: id })}
          emptyState={
            <EmptyState
              icon={ACCORD_EMBLEM.icon}
              title="No accords yet"
              message="Any other formula can be a row of this one. Make one, and it appears here."
            />
          }
        />
      )}
      {tab === 'Solvents' && <SolventChoices selection={selection} />}
      {selection.dialog}
    </Screen>
  );
}

function ConfirmButton({
  selection: { sources, confirmSelection },
}: {
  selection: Selection;
}): ReactElement {
  const { formatCount } = useFormatter();
  const noun = sources.every((source) => 'materialId' in source) ? 'material' : 'row';
  return (
    <Button
      label={sources.length === 0 ? 'Select to add' : `Add ${formatCount(sources.length, noun)}`}
      isDisabled={sources.length === 0}
      onPress={confirmSelection}
    />
  );
}
