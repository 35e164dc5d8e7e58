import { z } from 'zod/v3';
import { createPersistedStore } from './persisted-store';

export const LANGUAGE_OPTIONS = ['system', 'de', 'en'];
export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'];

const schema = z.object({
  language: z.enum(LANGUAGE_OPTIONS),
  appearance: z.enum(APPEARANCE_OPTIONS),
});

/** Settings of the device, which outlive a sign-out. */
export function createPreferencesStore(storage) {
  return createPersistedStore({ storage, name: 'preferences', schema }, (set) => ({
    language: 'system',
    appearance: 'system',
    setLanguage: (language) => set({ language }),
    setAppearance: (appearance) => set({ appearance }),
  }));
}
