import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { AppRoot } from '@/shared/app-root';
import { createPreviewServices } from './stand-ins/preview-services';

const routeContext = require.context('../src/app');
const servicesPromise = createPreviewServices(new URLSearchParams(location.search));

function Preview(): ReactElement {
  return <AppRoot services={use(servicesPromise)} routeContext={routeContext} />;
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
