import { Platform, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../../components/Icon';
import { COLUMN_CLASS_NAME } from '../../components/Screen';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addCalendarDays, getWeekDates } from '../../domain/school-date';
import { useToday } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';

function DayButton({ date, isSelected, hasChanges, onPress }) {
  const { t, formatDate } = useTranslation();
  const isToday = date === useToday();
  const fullDate = formatDate(date, 'fullDate');
  const highlightColor = isSelected ? 'text-white' : isToday && 'text-primary-text';
  return (
    <Touchable
      aria-label={hasChanges ? t('agenda.dayWithChanges', { date: fullDate }) : fullDate}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      className={twMerge(
        'flex-1 items-center rounded-[14px] border border-border bg-surface pb-1 pt-2',
        isSelected && 'border-primary bg-primary',
      )}
      onPress={onPress}
    >
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className={twMerge('font-medium text-xs text-foreground-secondary', highlightColor)}
      >
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className={twMerge('font-bold text-lg', highlightColor)}
      >
        {formatDate(date, 'day')}
      </Text>
      <View
        className={twMerge(
          'size-[5px] rounded-full',
          hasChanges && (isSelected ? 'bg-white' : 'bg-change-dot'),
        )}
      />
    </Touchable>
  );
}

/** Shown where a mouse is likely; a phone swipes from Friday to the next week. */
function WeekButton({ icon, label, onPress }) {
  if (Platform.OS !== 'web') return null;
  return (
    <Touchable
      aria-label={label}
      className="hidden w-11 items-center justify-center rounded-[14px] sm:flex"
      onPress={onPress}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

export function WeekStrip({ selectedDate, entries, onSelect }) {
  const { t } = useTranslation();
  const moveWeek = (weekCount) => onSelect(addCalendarDays(selectedDate, 7 * weekCount));
  return (
    <View className={`${COLUMN_CLASS_NAME} flex-row gap-1.5 pb-2.5`}>
      <WeekButton
        icon="chevron-back"
        label={t('agenda.previousWeek')}
        onPress={() => moveWeek(-1)}
      />
      {getWeekDates(selectedDate).map((date) => (
        <DayButton
          key={date}
          date={date}
          isSelected={date === selectedDate}
          hasChanges={entries.some((entry) => entry.date === date)}
          onPress={() => onSelect(date)}
        />
      ))}
      <WeekButton icon="chevron-forward" label={t('menu.next')} onPress={() => moveWeek(1)} />
    </View>
  );
}
