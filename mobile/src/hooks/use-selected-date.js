import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { isSchoolDate } from '../domain/school-date';
import { useToday } from './use-app';

/**
 * State for the date that a screen shows, or null for its default. A `date` route parameter sets it
 * and is then cleared, so that the same link works again. Changing the state itself leaves the
 * route alone, which would re-render the other tabs. When the day changes, a past date is dropped.
 */
export function useSelectedDate() {
  const navigation = useNavigation();
  const { date: dateParam } = useLocalSearchParams();
  const [selectedDate, setSelectedDate] = useState(null);
  if (isSchoolDate(dateParam) && dateParam !== selectedDate) setSelectedDate(dateParam);

  const today = useToday();
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    setSelectedDate((date) => (date !== null && date < today ? null : date));
  }

  useEffect(() => {
    if (dateParam) navigation.setParams({ date: undefined });
  }, [dateParam, navigation]);

  return [selectedDate, setSelectedDate];
}
