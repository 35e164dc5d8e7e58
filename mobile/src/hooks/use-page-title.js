import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from './use-translation';

/** Sets the website's page title and language while the screen is focused. */
export function usePageTitle(title) {
  const { language } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = `${title} · Freistunde`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
}
