import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useRequest } from '@/data/requests/use-request';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { goBack } from '@/shared/ui/go-back';
import { BackHeader } from '@/shared/ui/header';
import { Screen } from '@/shared/ui/screen';
import { ReviewList } from './review-list';
import { tryReadImport } from './try-read-import';

function ReviewFrame({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<BackHeader title="Review import" />}>{children}</Screen>;
}

function Refusal({ message }: { message: string }): ReactElement {
  return (
    <ReviewFrame>
      <EmptyState icon={FileX} title="Couldn't import this" message={message}>
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </ReviewFrame>
  );
}

export function ReviewScreen({ requestId }: { requestId: string }): ReactElement {
  const request = useRequest('importReview', requestId);
  // The first render paints the screen; a long file is read in the second.
  const text = useDeferredValue(request?.text ?? null, null);
  if (!request)
    return <Refusal message="The review was closed. Paste the text or choose the file again." />;
  if (text === null) {
    return (
      <ReviewFrame>
        <EmptyState
          icon={FileSearch}
          title="Reading…"
          message="Nothing is added until you confirm."
        />
      </ReviewFrame>
    );
  }
  const result = tryReadImport(text);
  return result.isValid ? (
    <ReviewList request={request} draft={result.value} />
  ) : (
    <Refusal message={result.message} />
  );
}
