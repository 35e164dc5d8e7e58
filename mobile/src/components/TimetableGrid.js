import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { findPeriod } from '../domain/periods';
import { getWeekDates } from '../domain/school-date';
import { getCellLessons, PERIODS } from '../domain/timetable';
import { useToday } from '../hooks/use-app';
import { useSchool, useSubjectCatalog } from '../hooks/use-school';
import { useTranslation } from '../hooks/use-translation';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

function GridText(props) {
  return <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} numberOfLines={1} {...props} />;
}

function WeeklyLesson({ lesson, catalog }) {
  const { short, name, hue } = catalog.getLessonSubject(lesson);
  const titleClassName = `max-w-full font-bold text-${hue}-text`;
  return (
    <View className={`grow items-center justify-center rounded-[10px] px-0.5 bg-${hue}-cell`}>
      <GridText className={`${titleClassName} wide:hidden`}>{short}</GridText>
      <View className="hidden max-w-full px-1 wide:flex">
        <GridText className={titleClassName}>{name}</GridText>
      </View>
      {lesson.room && (
        <GridText className={`max-w-full text-2xs text-${hue}-text`}>{lesson.room}</GridText>
      )}
    </View>
  );
}

function AlternatingLesson({ lesson, catalog }) {
  if (!lesson) return <View className="flex-1 rounded-lg border border-border" />;
  const { short, hue } = catalog.getLessonSubject(lesson);
  return (
    <View
      className={`flex-1 flex-row items-center justify-between rounded-lg px-1 xs:px-1.5 bg-${hue}-cell`}
    >
      <GridText className={`shrink font-bold text-xs text-${hue}-text`}>{short}</GridText>
      <GridText className={`font-semibold text-3xs text-${hue}-text`}>
        {lesson.weekPattern}
      </GridText>
    </View>
  );
}

function CellContent({ cellLessons, catalog }) {
  if (cellLessons.length === 0)
    return <View className="grow rounded-[10px] border border-border" />;
  if (cellLessons[0].weekPattern === 'all')
    return <WeeklyLesson lesson={cellLessons[0]} catalog={catalog} />;
  return ['A', 'B'].map((parity) => (
    <AlternatingLesson
      key={parity}
      lesson={cellLessons.find(({ weekPattern }) => weekPattern === parity)}
      catalog={catalog}
    />
  ));
}

function Cell({ cell, cellLessons, weekdayName, catalog, t, onPress }) {
  const describeLesson = (lesson) =>
    [
      catalog.getLessonSubject(lesson).name,
      lesson.room,
      lesson.weekPattern !== 'all' && t(`weekPatterns.${lesson.weekPattern}`),
    ]
      .filter(Boolean)
      .join(', ');
  const title = t('timetable.cell', { weekday: weekdayName, period: cell.period });
  const label = `${title}: ${cellLessons.map(describeLesson).join('; ') || t('timetable.free')}`;
  const props = { 'aria-label': label, className: 'min-w-0 flex-1 gap-0.5 rounded-xl p-0.5' };
  const content = <CellContent cellLessons={cellLessons} catalog={catalog} />;

  if (!onPress)
    return (
      <View accessible role="img" {...props}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} onPress={() => onPress(cell)}>
      {content}
    </Touchable>
  );
}

/** The week as a grid that fills the available height. Without `onCellPress` it is read-only. */
export function TimetableGrid({ lessons, onCellPress }) {
  const { t, formatDate } = useTranslation();
  const catalog = useSubjectCatalog();
  const { periods } = useSchool();
  const today = useToday();
  const dates = getWeekDates(today);
  const weekdayNames = dates.map((date) => formatDate(date, 'weekday'));

  return (
    <View className="grow">
      <View aria-hidden className="ml-9.5 mr-0.5 flex-row gap-1 pb-1">
        {dates.map((date) => (
          <View
            key={date}
            className={twMerge(
              'flex-1 items-center rounded-full py-1',
              date === today && 'bg-primary',
            )}
          >
            <GridText
              className={`font-semibold text-sm ${date === today ? 'text-white' : 'text-foreground-secondary'}`}
            >
              {formatDate(date, 'weekdayShort')}
            </GridText>
          </View>
        ))}
      </View>
      {PERIODS.map((period) => (
        <View key={period} className="max-h-19 min-h-11 grow basis-0 flex-row">
          <View aria-hidden className="w-9 items-center justify-center">
            <GridText className="font-bold">{period}</GridText>
            {periods.length > 0 && (
              <GridText className="text-3xs text-foreground-muted">
                {findPeriod(period, periods)?.startTime}
              </GridText>
            )}
          </View>
          {weekdayNames.map((weekdayName, index) => {
            const cell = { weekday: index + 1, period };
            return (
              <Cell
                key={weekdayName}
                cell={cell}
                weekdayName={weekdayName}
                catalog={catalog}
                t={t}
                cellLessons={getCellLessons(lessons, cell)}
                onPress={onCellPress}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}
