import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const DAY_COUNTS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** On the website, calls `onMove` with -1 or 1 for the left and right arrow keys. */
export function useArrowKeys(onMove, isEnabled) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web' || !isEnabled) return undefined;
      function handleKeyDown({ key, altKey, metaKey }) {
        if (key in DAY_COUNTS_BY_KEY && !altKey && !metaKey) onMove(DAY_COUNTS_BY_KEY[key]);
      }
      document.addEventListener('keydown', handleKeyDown);
      return () => document.removeEventListener('keydown', handleKeyDown);
    }, [onMove, isEnabled]),
  );
}
