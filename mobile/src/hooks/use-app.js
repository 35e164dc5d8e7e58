import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const AppContext = createContext(null);
export const AccountContext = createContext(null);

/** @returns {ReturnType<typeof import('../store/create-app').createApp>} */
export function useApp() {
  return use(AppContext);
}

/**
 * Available in the routes under app/(account).
 * @returns {Awaited<ReturnType<typeof import('../store/account').openAccount>>}
 */
export function useAccount() {
  return use(AccountContext);
}

export function useSession(selector) {
  return useStore(useApp().session, selector);
}

export function useDevice(selector) {
  return useStore(useApp().device, selector);
}

export function useToday() {
  return useDevice((state) => state.today);
}

export function useProfile() {
  return useStore(useAccount().profile);
}

export function useTimetable() {
  return useStore(useAccount().timetable);
}
