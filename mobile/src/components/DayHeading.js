import { View } from 'react-native';
import { addCalendarDays } from '../domain/school-date';
import { useToday } from '../hooks/use-app';
import { useTranslation } from '../hooks/use-translation';
import { Text } from './Text';

export function DayHeading({ date, trailingText }) {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const relativeKey = { [today]: 'common.today', [addCalendarDays(today, 1)]: 'common.tomorrow' }[
    date
  ];
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2 px-0.5 pt-1.5">
      <Text role="heading" aria-level={2} className="font-bold text-lg">
        {relativeKey ? t(relativeKey) : formatDate(date, 'weekday')}
      </Text>
      <Text className="grow text-foreground-muted">
        {formatDate(date, relativeKey ? 'weekdayDate' : 'date')}
      </Text>
      {trailingText && <Text className="text-sm text-foreground-muted">{trailingText}</Text>}
    </View>
  );
}
