import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createDeviceServices } from '../../src/services/device';
import { createScriptedPushGateway } from '../push/scriptedPushGateway';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000');
if (process.env.EXPO_PUBLIC_PUSH === 'scripted')
  services.createPushGateway = createScriptedPushGateway;

registerRootComponent(() => <App services={services} />);
