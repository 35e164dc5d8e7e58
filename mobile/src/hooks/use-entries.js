import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isEntryHidden } from '../domain/courses';
import { filterSubstitutions } from '../domain/substitutions';
import { useAccount, useProfile, useToday } from './use-app';
import { useResourceData } from './use-resource';

/** Returns the entries that affect the user: `entries` without hidden courses, `allEntries` with them. */
export function useEntries() {
  const { plan, courses } = useAccount();
  const substitutions = useResourceData(plan)?.substitutions;
  const hiddenCourses = useStore(courses, (state) => state.hiddenCourses);
  const profile = useProfile();
  const today = useToday();

  return useMemo(() => {
    const allEntries = filterSubstitutions(substitutions ?? [], profile, today);
    const entries = allEntries.filter((entry) => !isEntryHidden(entry, profile, hiddenCourses));
    return { entries, allEntries };
  }, [substitutions, profile, today, hiddenCourses]);
}

/** Returns the hash of each entry that the user has not seen yet. */
export function useUnseenHashes() {
  const { entries } = useEntries();
  const seenAtByHash = useStore(useAccount().alerts, (state) => state.seenAtByHash);
  return useMemo(
    () => entries.map(({ hash }) => hash).filter((hash) => !seenAtByHash[hash]),
    [entries, seenAtByHash],
  );
}
