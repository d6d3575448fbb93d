import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from '@/data/device/device-services';
import { AppRoot } from '@/shared/app-root';

const routeContext = require.context('./src/app');
const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services, routeContext }));
