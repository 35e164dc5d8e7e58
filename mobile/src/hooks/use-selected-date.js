import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { isSchoolDate } from '../domain/school-date';
import { useToday } from './use-app';

/**
 * State for the date that a screen shows, or null for its default. A new `date` route parameter sets
 * it. The user's next choice clears that parameter, so that the same link works again, but is not
 * itself written to the route. When the day changes, a past date is dropped.
 */
export function useSelectedDate() {
  const navigation = useNavigation();
  const [selectedDate, setSelectedDate] = useState(null);

  const { date: dateParam } = useLocalSearchParams();
  const [previousLinkedDate, setPreviousLinkedDate] = useState(undefined);
  // A repeated parameter arrives as an array, which may be a new object in every render.
  const linkedDate = typeof dateParam === 'string' ? dateParam : undefined;
  if (linkedDate !== previousLinkedDate) {
    setPreviousLinkedDate(linkedDate);
    if (isSchoolDate(linkedDate)) setSelectedDate(linkedDate);
  }

  const today = useToday();
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    setSelectedDate((date) => (date !== null && date < today ? null : date));
  }

  function selectDate(date) {
    setSelectedDate(date);
    if (dateParam) navigation.setParams({ date: undefined });
  }

  return [selectedDate, selectDate];
}
