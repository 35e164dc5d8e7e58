import { useMemo } from 'react';
import { EntrySheet } from '../../components/EntrySheet';
import { HeaderButton } from '../../components/HeaderButton';
import { Screen } from '../../components/Screen';
import { getAgendaEntries } from '../../domain/agenda';
import { getOwnTeacherCode } from '../../domain/profile';
import { addSchoolDays, getUpcomingSchoolDay } from '../../domain/school-date';
import { useAccount, useProfile, useToday } from '../../hooks/use-app';
import { useEntries } from '../../hooks/use-entries';
import { useWeekParity } from '../../hooks/use-school';
import { useSelectedDate } from '../../hooks/use-selected-date';
import { useSheet } from '../../hooks/use-sheet';
import { useTranslation } from '../../hooks/use-translation';
import { playSelectionHaptic } from '../../services/haptics.service';
import { AgendaDay } from './AgendaDay';
import { DayPager } from './DayPager';
import { useArrowKeys } from './use-arrow-keys';
import { WeekStrip } from './WeekStrip';

export function AgendaScreen() {
  const { t, formatDate } = useTranslation();
  const { refreshAll } = useAccount();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const date = getUpcomingSchoolDay(selectedDate ?? today);
  const parity = useWeekParity(date);
  const entrySheet = useSheet();
  const teacherCode = getOwnTeacherCode(useProfile());
  const { entries } = useEntries();
  const agendaEntries = useMemo(
    () => getAgendaEntries(entries, teacherCode),
    [entries, teacherCode],
  );

  function selectDate(nextDate) {
    // Selecting today clears the selection, so that the screen follows the date past midnight.
    setSelectedDate(nextDate === getUpcomingSchoolDay(today) ? null : nextDate);
    playSelectionHaptic();
  }
  const moveDay = (dayCount) => selectDate(addSchoolDays(date, dayCount));
  useArrowKeys(moveDay, !entrySheet.isOpen);

  return (
    <Screen
      title={formatDate(date, 'weekday')}
      pageTitle={t('tabs.agenda')}
      subtitle={[formatDate(date, 'longDate'), parity && t('common.week', { parity })]
        .filter(Boolean)
        .join(' · ')}
      action={
        <HeaderButton
          text={t('common.today')}
          textClassName="text-primary-text"
          onPress={() => selectDate(null)}
        />
      }
      onRefresh={refreshAll}
    >
      <WeekStrip selectedDate={date} entries={agendaEntries} onSelect={selectDate} />
      <DayPager
        date={date}
        onMove={moveDay}
        renderDay={(day) => (
          <AgendaDay date={day} entries={agendaEntries} onEntryPress={entrySheet.openSheet} />
        )}
      />
      <EntrySheet sheet={entrySheet} />
    </Screen>
  );
}
