import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAccount, useDevice } from '../../hooks/use-app';
import { useUnseenHashes } from '../../hooks/use-entries';

/**
 * Marks entries as seen while the user views the screen, and returns the hashes that carry the
 * "new" badge. An entry keeps its badge until the user leaves the screen.
 */
export function useNewHashes() {
  const { alerts, deliverAlerts } = useAccount();
  const isFocused = useIsFocused();
  const isViewed = useDevice((state) => state.isForeground) && isFocused;
  const unseenHashes = useUnseenHashes();
  const [badgedHashes, setBadgedHashes] = useState([]);

  const newHashes = [...new Set([...(isViewed ? badgedHashes : []), ...unseenHashes])];
  if (newHashes.join() !== badgedHashes.join()) setBadgedHashes(newHashes);

  useEffect(() => {
    if (!isViewed || unseenHashes.length === 0) return;
    alerts.getState().markSeen(unseenHashes);
    deliverAlerts();
  }, [isViewed, unseenHashes, alerts, deliverAlerts]);

  return newHashes;
}
