import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createDeviceServices } from '../../src/services/device';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000');

registerRootComponent(() => <App services={services} />);
