import { useMemo } from 'react';
import { getWeekParity } from '../domain/school-date';
import { createSubjectCatalog } from '../domain/subjects';
import { useAccount, useApp } from './use-app';
import { useResourceData } from './use-resource';
import { useTranslation } from './use-translation';

const UNKNOWN_SCHOOL = {
  name: null,
  periods: [],
  holidays: [],
  subjects: [],
  allergens: {},
  legalNoticeUrl: null,
  privacyPolicyUrl: null,
};

export function useSchool() {
  return useResourceData(useApp().school) ?? UNKNOWN_SCHOOL;
}

export function useSubjectCatalog() {
  const { subjects } = useSchool();
  const { t } = useTranslation();
  return useMemo(() => createSubjectCatalog(subjects, (id) => t(`subjects.${id}`)), [subjects, t]);
}

/** Returns "A" or "B", or null until the school's reference week is known. */
export function useWeekParity(date) {
  const reference = useResourceData(useAccount().weekParity);
  return reference && getWeekParity(date, reference);
}

/** Returns `{ title, url }` for each legal page that the school has set. */
export function useLegalLinks() {
  const { legalNoticeUrl, privacyPolicyUrl } = useSchool();
  const { t } = useTranslation();
  return [
    { title: t('about.legalNotice'), url: legalNoticeUrl },
    { title: t('about.privacyPolicy'), url: privacyPolicyUrl },
  ].filter(({ url }) => url);
}
