import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Returns the id of the entry that a notification opened, until the user leaves the screen. */
export function useHighlightedEntryId() {
  const navigation = useNavigation();
  const { entry: entryId } = useLocalSearchParams();
  useEffect(() => {
    if (!entryId) return undefined;
    return navigation.addListener('blur', () => navigation.setParams({ entry: undefined }));
  }, [entryId, navigation]);
  return entryId;
}
