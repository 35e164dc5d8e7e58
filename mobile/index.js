import '@expo/metro-runtime';
import { registerApp } from './src/register-app';
import { createPlatformServices } from './src/services/platform-services';
import { createPushService } from './src/services/push.service';
import { registerServiceWorker } from './src/services/service-worker.service';

const services = createPlatformServices();
registerApp({ ...services, pushService: createPushService(services) });
registerServiceWorker();
