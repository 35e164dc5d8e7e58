import { setBackgroundTaskEnabled } from './background-task.service';
import { openEventStream } from './event-stream.service';
import {
  cancelLocal,
  clearLocal,
  getPermission,
  onOpen,
  requestPermission,
  scheduleLocal,
  setChannelName,
} from './notification.service';

/**
 * @typedef {'granted' | 'denied' | 'undetermined' | 'unsupported'} Permission
 * @typedef {import('./api-types').components['schemas']['PushMessage']} PushMessage
 *
 * @typedef {object} PushService
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<string>} getToken A random installation id.
 * @property {(sessionToken: string) => () => void} connect Receives messages until the result is called.
 * @property {(callback: (message: PushMessage | null) => void) => () => void} onMessage
 *   A null message means that messages may have been missed.
 * @property {(at: Date, text: string, options?: { id: string, body: string, route: string }) => Promise<void>} scheduleLocal
 *   Shows a notification at `at`, or at once when that has passed. It replaces one with the same `id`.
 * @property {(id: string) => Promise<void>} cancelLocal
 * @property {() => Promise<void>} clearLocal Removes all scheduled and shown notifications.
 * @property {(callback: (route: string) => void) => () => void} onOpen Reports taps on notifications.
 * @property {(name: string) => Promise<void>} setChannelName
 * @property {(isEnabled: boolean) => Promise<void>} setBackgroundTaskEnabled
 */

const INSTALLATION_ID_KEY = 'freistunde:installation-id';

/** @returns {PushService} */
export function createPushService({ serverUrl, storage, createId }) {
  const messageListeners = new Set();

  return {
    getPermission,
    requestPermission,
    scheduleLocal,
    cancelLocal,
    clearLocal,
    onOpen,
    setChannelName,
    setBackgroundTaskEnabled,

    async getToken() {
      const storedId = await storage.getItem(INSTALLATION_ID_KEY);
      if (storedId) return storedId;
      const installationId = createId();
      await storage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },

    connect(sessionToken) {
      return openEventStream({
        serverUrl,
        token: sessionToken,
        onMessage: (message) => messageListeners.forEach((listener) => listener(message)),
      });
    },

    onMessage(callback) {
      messageListeners.add(callback);
      return () => messageListeners.delete(callback);
    },
  };
}
