import type { ReactElement } from 'react';
import { Button } from './button';
import { goBack } from './go-back';
import { Sheet } from './sheet';

/** For a sheet whose id is unknown. `subject` is capitalized: "Formula". */
export function NotFoundSheet({ subject }: { subject: string }): ReactElement {
  return (
    <Sheet
      title={`${subject} not found`}
      subtitle="It may have been deleted."
      footer={<Button label="Go back" onPress={goBack} />}
    />
  );
}
