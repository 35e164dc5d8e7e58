import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getAttendance } from '../../domain/agenda';
import { getTimeRange } from '../../domain/periods';
import { isPlanCurrent } from '../../domain/substitutions';
import { useToday } from '../../hooks/use-app';
import { useSchool } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';

function describeAttendance(items, periods, t) {
  // Entries alone do not tell when a day starts, if its lessons have not been entered.
  if (!items.some(({ lesson }) => lesson)) return null;
  const attendance = getAttendance(items);
  if (!attendance) return t('agenda.allCancelled');

  const { firstItem, lastItem } = attendance;
  const start = getTimeRange(firstItem, periods)?.startTime;
  const end = getTimeRange(lastItem, periods)?.endTime;
  if (start && end) return t('agenda.schoolTimes', { start, end });
  const count = lastItem.periodTo - firstItem.periodFrom + 1;
  return t('agenda.schoolPeriods', { start: firstItem.periodFrom, end: lastItem.periodTo, count });
}

function describeChanges(date, items, plan, t) {
  const changeCount = new Set(items.flatMap((item) => item.entries)).size;
  if (changeCount > 0) return t('agenda.changeCount', { count: changeCount });
  if (!plan.data) return t('agenda.planNotLoaded');
  if (!isPlanCurrent(plan)) return t('agenda.noKnownChanges');
  return t(plan.data.publishedDates.includes(date) ? 'agenda.noChanges' : 'agenda.notPublished');
}

/** Says when school really starts and ends, and how much is known of the day's plan. */
export function DaySummary({ date, items, plan }) {
  const { t } = useTranslation();
  const { periods } = useSchool();
  // Past entries are hidden, so nothing can be said about a past day's changes.
  const isPast = date < useToday();
  const parts = isPast
    ? [t('agenda.pastDay')]
    : [describeAttendance(items, periods, t), describeChanges(date, items, plan, t)];
  return (
    <View className="flex-row gap-2 px-0.5">
      <Icon name="time-outline" size={17} />
      <Text className="flex-1 text-foreground-secondary">{parts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}
