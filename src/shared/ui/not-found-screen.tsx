import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { goBack } from './go-back';
import { BackHeader } from './header';
import { Screen } from './screen';

/** For a route whose id is unknown. `subject` is capitalized: "Formula". */
export function NotFoundScreen({ subject }: { subject: string }): ReactElement {
  return (
    <Screen header={<BackHeader />}>
      <EmptyState icon={SearchX} title={`${subject} not found`} message="It may have been deleted.">
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
