import type { ReactElement } from 'react';
import { searchKnownSubstances, type KnownSubstance } from '@/data/reference/known-substances';
import { useRequest } from '@/data/requests/use-request';
import { isValidCasNumber, normalizeCasNumber } from '@/shared/formulation/cas-number';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { LookupScreen } from './lookup-screen';

/** An unlisted substance is accepted by CAS number only: a misspelt name would escape its limit. */
function searchSubstances(query: string): KnownSubstance[] {
  if (!isValidCasNumber(query)) return searchKnownSubstances(query);
  const casNumber = normalizeCasNumber(query);
  const matches = searchKnownSubstances(casNumber);
  return matches.length > 0 ? matches : [{ name: `Substance ${casNumber}`, casNumber }];
}

export function SubstancesScreen({ requestId }: { requestId: string }): ReactElement {
  const request = useRequest('substance', requestId);
  if (!request) return <NotFoundScreen subject="Page" />;
  return (
    <LookupScreen
      title="Add a constituent"
      searchLabel="Substance name or CAS"
      noResultsMessage="Try its CAS number. Any valid number can be added."
      searchEntries={searchSubstances}
      describeEntry={({ casNumber }) => `CAS ${casNumber}`}
      onPick={request.onPick}
    />
  );
}
