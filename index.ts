import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createRuntime } from './src/runtime';
import { createDeviceServices } from './src/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built.');

const runtimePromise = createRuntime(createDeviceServices(apiUrl));
registerRootComponent(() => createElement(App, { runtimePromise }));
