import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp, useDevice } from './use-app';
import { useTranslation } from './use-translation';

// Announcements, the menu and the import time change without a push message.
const REFRESH_INTERVAL_MS = 5 * 60_000;

function useRefreshInForeground(account) {
  const isForeground = useDevice((state) => state.isForeground);
  const isOnline = useDevice((state) => state.isOnline);

  // Offline it runs too: that expires old caches, and the system may be wrong about the connection.
  useEffect(() => {
    if (!isForeground) return undefined;
    account.refreshAll();
    const timer = setInterval(account.refreshAll, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [account, isForeground, isOnline]);
}

/** Another tab of the website may have changed these while this one was in the background. */
function useReloadOnReturn(account) {
  const { device } = useApp();
  useEffect(
    () =>
      device.subscribe((state, previousState) => {
        if (!state.isForeground || previousState.isForeground) return;
        account.timetable.getState().loadLessons();
        account.courses.persist.rehydrate();
      }),
    [account, device],
  );
}

function usePushMessages(account) {
  const { pushService } = useApp().services;
  const isOnline = useDevice((state) => state.isOnline);

  useEffect(() => pushService.onMessage(account.checkPlan), [account, pushService]);
  useEffect(
    () => (isOnline ? pushService.connect(account.token) : undefined),
    [account, pushService, isOnline],
  );
}

function useAlertSettings(account) {
  const { pushService } = useApp().services;
  const { t } = useTranslation();
  const notifyEnabled = useStore(account.profile, (state) => state.notifyEnabled);
  const quietHours = useStore(account.profile, (state) => state.quietHours);
  const hiddenCourses = useStore(account.courses, (state) => state.hiddenCourses);

  useEffect(() => {
    pushService.setChannelName(t('tabs.substitutions'));
  }, [pushService, t]);

  useEffect(() => {
    pushService.setBackgroundTaskEnabled(notifyEnabled);
  }, [pushService, account, notifyEnabled]);

  // Each of these changes what a scheduled summary must say.
  useEffect(() => {
    account.deliverAlerts();
  }, [account, notifyEnabled, quietHours, hiddenCourses, t]);
}

/** Keeps the signed-in user's data current and their alerts flowing while the app runs. */
export function useAccountSync(account) {
  useRefreshInForeground(account);
  useReloadOnReturn(account);
  usePushMessages(account);
  useAlertSettings(account);
}
