import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ServicesContext, type Services } from './services';

interface AppRootProps {
  services: Services;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ services, routeContext }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
