import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from '@/lib/services/device/createDeviceServices';
import { AppRoot } from './AppRoot';

// At module scope, because Android runs the widget and notification handlers without mounting a component.
const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
