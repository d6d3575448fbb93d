import type { ReactElement } from 'react';
import { getReferenceOils, type ReferenceOil } from '@/data/reference/reference-oils';
import { useRequest } from '@/data/requests/use-request';
import { foldText } from '@/shared/format/fold-text';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { useFormatter } from '@/shared/use-formatter';
import { LookupScreen } from './lookup-screen';

function searchReferenceOils(query: string): ReferenceOil[] {
  const words = foldText(query).split(/\s+/);
  return getReferenceOils().filter(({ name }) =>
    words.every((word) => foldText(name).includes(word)),
  );
}

export function ReferenceOilsScreen({ requestId }: { requestId: string }): ReactElement {
  const { formatCount } = useFormatter();
  const request = useRequest('referenceOil', requestId);
  if (!request) return <NotFoundScreen subject="Page" />;
  return (
    <LookupScreen
      title="Reference oils"
      searchLabel="Oil name"
      noResultsMessage="Go back and add the constituents from your supplier’s statement."
      searchEntries={searchReferenceOils}
      describeEntry={({ constituents }) => formatCount(constituents.length, 'constituent')}
      onPick={request.onPick}
    />
  );
}
