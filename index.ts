// Must be evaluated before any module that imports three.js.
import './src/services/device/hermesPolyfills';

import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createDeviceServices } from './src/services/device/deviceServices';

registerRootComponent(createApp(createDeviceServices()));
