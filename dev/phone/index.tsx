import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createRuntime } from '../../src/runtime';
import { createDeviceServices } from '../../src/services/device';
import { createScriptedPushGateway } from '../push/scriptedPushGateway';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000');
if (process.env.EXPO_PUBLIC_PUSH === 'scripted')
  services.createPushGateway = createScriptedPushGateway;

const runtimePromise = createRuntime(services);
registerRootComponent(() => <App runtimePromise={runtimePromise} />);
