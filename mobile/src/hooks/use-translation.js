import { useLocales } from 'expo-localization';
import { useStore } from 'zustand';
import { getTranslator } from '../i18n/translator';
import { useApp } from './use-app';

export function useTranslation() {
  const language = useStore(useApp().preferences, (state) => state.language);
  return getTranslator(language, useLocales());
}
