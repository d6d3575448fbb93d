import type { ReactElement, ReactNode } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { goBack } from './go-back';
import { BackHeader } from './header';
import { Screen } from './screen';

/** Blocks a screen whose formula has no material with a positive amount. */
export function NoMaterialsScreen({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Screen header={<BackHeader title={title} />}>
      <EmptyState
        title="Add at least one material"
        message={`${title} needs a material with an amount above zero.`}
      >
        <Button label="Back to the formula" onPress={goBack} />
      </EmptyState>
      {children}
    </Screen>
  );
}
