import { router } from 'expo-router';
import { memo } from 'react';
import { AnnouncementList, Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ResourceBanner, StaleImportBanner } from '../../components/ResourceState';
import { ScrollContent } from '../../components/ScrollContent';
import { buildAgenda } from '../../domain/agenda';
import { getOwnTeacherCode } from '../../domain/profile';
import { findHoliday, getUpcomingSchoolDay, isWeekend } from '../../domain/school-date';
import { useAccount, useProfile, useTimetable, useToday } from '../../hooks/use-app';
import { useResource } from '../../hooks/use-resource';
import { useSchool, useSubjectCatalog, useWeekParity } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';
import { AgendaCard } from './AgendaCard';
import { DaySummary } from './DaySummary';
import { LunchCard } from './LunchCard';

function DayLessons({ date, entries, plan, onEntryPress }) {
  const { t, formatDate } = useTranslation();
  const { lessons } = useTimetable();
  const catalog = useSubjectCatalog();
  const parity = useWeekParity(date);
  const teacherCode = getOwnTeacherCode(useProfile());
  const holiday = findHoliday(date, useSchool().holidays);

  if (holiday) {
    const hint = t('agenda.holidayUntil', { date: formatDate(holiday.endDate, 'fullDate') });
    return <EmptyState icon="sunny" hue="green" title={holiday.name} hint={hint} />;
  }
  if (lessons.length === 0) {
    return (
      <EmptyState icon="grid" hue="blue" title={t('agenda.empty')} hint={t('agenda.emptyHint')}>
        <Button label={t('agenda.openTimetable')} onPress={() => router.navigate('/timetable')} />
      </EmptyState>
    );
  }

  const items = buildAgenda({ date, parity, lessons, entries, catalog, teacherCode });
  return (
    <>
      <DaySummary date={date} items={items} plan={plan} />
      {parity === null && lessons.some(({ weekPattern }) => weekPattern !== 'all') && (
        <Banner role="alert" hue="amber" icon="warning-outline" text={t('agenda.parityUnknown')} />
      )}
      {items.length === 0 && <EmptyState icon="cafe" hue="slate" title={t('agenda.noLessons')} />}
      {items.map((item) => (
        <AgendaCard
          key={`${item.periodFrom}-${item.isBreakSupervision}`}
          date={date}
          item={item}
          catalog={catalog}
          onEntryPress={onEntryPress}
        />
      ))}
      <LunchCard date={date} />
    </>
  );
}

export const AgendaDay = memo(function AgendaDay({ date, entries, onEntryPress }) {
  const { t } = useTranslation();
  const account = useAccount();
  const plan = useResource(account.plan);
  const today = useToday();
  const announcements = plan.data?.announcements.filter(
    (announcement) => announcement.date === date,
  );

  return (
    <ScrollContent className="gap-2" onRefresh={account.refreshAll}>
      <ResourceBanner resource={plan} />
      <StaleImportBanner resource={plan} />
      {isWeekend(today) && date === getUpcomingSchoolDay(today) && (
        <Banner hue="slate" icon="calendar-outline" text={t('agenda.weekend')} />
      )}
      <AnnouncementList announcements={announcements ?? []} />
      <DayLessons date={date} entries={entries} plan={plan} onEntryPress={onEntryPress} />
    </ScrollContent>
  );
});
