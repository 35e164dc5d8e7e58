import '@expo/metro-runtime';
import { registerApp } from 'freistunde-mobile/src/register-app';
import { createPlatformServices } from 'freistunde-mobile/src/services/platform-services';
import { DevSettings } from 'react-native';
import { createFakePushService } from './fake-push.service';

const pushService = createFakePushService({
  permission: 'undetermined',
  onSchedule: ({ at, text }) => console.info(`Notification at ${at.toLocaleTimeString()}: ${text}`),
});

// A test message comes from the developer menu on a phone, or from `emitPushMessage()` in a console.
globalThis.emitPushMessage = pushService.emitMessage;
DevSettings?.addMenuItem('Emit push message', () => pushService.emitMessage());

registerApp({ ...createPlatformServices(), pushService });
