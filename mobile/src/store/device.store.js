import { createStore } from 'zustand/vanilla';
import { toSchoolDate } from '../domain/school-date';

function readClock() {
  const now = Date.now();
  return { now, today: toSchoolDate(now) };
}

/** The device's clock, connection, foreground state and notification permission. */
export function createDeviceStore(pushService) {
  return createStore((set, get) => ({
    ...readClock(),
    isOnline: true,
    reconnectedAt: 0,
    isForeground: true,
    permission: null,
    updateClock: () => set(readClock()),
    setOnline(isOnline) {
      if (isOnline === get().isOnline) return;
      set(isOnline ? { isOnline, reconnectedAt: Date.now() } : { isOnline });
    },
    setForeground: (isForeground) => set({ isForeground, ...readClock() }),
    checkPermission: async () => set({ permission: await pushService.getPermission() }),
    requestPermission: async () => set({ permission: await pushService.requestPermission() }),
  }));
}
