import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'substitutions';
const PERMISSION_REQUESTED_KEY = 'freistunde:notification-permission-requested';

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates or renames the Android channel. It does nothing on iOS. */
export async function setChannelName(name) {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android reports the same state before the first request and after one refusal.
  const wasRequested = await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY);
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

export async function requestPermission() {
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

export async function scheduleLocal(at, text, { id, body, route } = {}) {
  if ((await getPermission()) !== 'granted') return;
  const trigger =
    at.getTime() > Date.now()
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID }
      : { channelId: CHANNEL_ID };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: text, body, sound: true, data: { route } },
    trigger,
  });
}

export async function cancelLocal(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
}

export async function clearLocal() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function onOpen(callback) {
  function handleResponse(response) {
    const route = response?.notification.request.content.data?.route;
    if (!route) return;
    Notifications.clearLastNotificationResponse();
    callback(route);
  }
  // The tap that started the app happened before any listener existed.
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
