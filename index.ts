import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from './src/Root';
import { createDeviceServices } from './src/services/device/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(Root, { services }));
