const FAKE_TOKEN = 'fake-push-token';

function createEmitter() {
  const listeners = new Set();
  return {
    emitValue: (value) => Promise.all([...listeners].map((listener) => listener(value))),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A PushService with no network and no operating system behind it. It records notifications in
 * `state` and emits messages and taps on demand.
 * @param {object} [options]
 * @param {string} [options.permission] The permission before any request.
 * @param {string} [options.permissionAnswer] What the user answers to a request.
 * @param {string} [options.launchRoute] The route of the notification whose tap started the app.
 * @param {(notification: object) => void} [options.onSchedule]
 */
export function createFakePushService({
  permission = 'granted',
  permissionAnswer = 'granted',
  launchRoute = null,
  onSchedule,
} = {}) {
  const messages = createEmitter();
  const taps = createEmitter();
  const state = {
    permission,
    launchRoute,
    shownNotifications: [],
    scheduledNotifications: new Map(),
    isConnected: false,
    isBackgroundTaskEnabled: false,
  };

  return {
    state,
    emitMessage: (message = null) => messages.emitValue(message),
    emitTap: taps.emitValue,

    getToken: async () => FAKE_TOKEN,
    getPermission: async () => state.permission,
    onMessage: messages.addListener,

    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = permissionAnswer;
      return state.permission;
    },

    connect() {
      state.isConnected = true;
      return () => {
        state.isConnected = false;
      };
    },

    async scheduleLocal(at, text, options) {
      if (state.permission !== 'granted') return;
      const notification = { at, text, ...options };
      if (at.getTime() > Date.now())
        state.scheduledNotifications.set(notification.id, notification);
      else state.shownNotifications.push(notification);
      onSchedule?.(notification);
    },

    async cancelLocal(id) {
      state.scheduledNotifications.delete(id);
    },

    async clearLocal() {
      state.scheduledNotifications.clear();
      state.shownNotifications = [];
    },

    onOpen(callback) {
      if (state.launchRoute) callback(state.launchRoute);
      state.launchRoute = null;
      return taps.addListener(callback);
    },

    async setChannelName(name) {
      state.channelName = name;
    },

    async setBackgroundTaskEnabled(isEnabled) {
      state.isBackgroundTaskEnabled = isEnabled;
    },
  };
}
