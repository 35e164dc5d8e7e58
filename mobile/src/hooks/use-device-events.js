import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp, useDevice } from './use-app';

const MINUTE_MS = 60_000;

// Only `isConnected` is used. The reachability check would poll a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the device store current. */
export function useDeviceEvents() {
  const { setOnline, setForeground, updateClock, checkPermission } = useApp().device.getState();
  const isForeground = useDevice((state) => state.isForeground);

  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
    [setOnline],
  );

  useEffect(() => {
    // iOS also mounts the app when it launches it for the background task.
    setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') setForeground(state === 'active');
    });
    return () => subscription.remove();
  }, [setForeground]);

  useEffect(() => {
    if (isForeground) checkPermission();
  }, [isForeground, checkPermission]);

  useEffect(() => {
    let timer;
    function tickClock() {
      updateClock();
      timer = setTimeout(tickClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    tickClock();
    return () => clearTimeout(timer);
  }, [updateClock]);
}
