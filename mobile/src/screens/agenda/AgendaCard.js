import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { EntrySummary } from '../../components/EntrySummary';
import { Tag } from '../../components/Tag';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { compareWithLesson, replacesEntry } from '../../domain/agenda';
import { formatPeriodRange, getRemainingMinutes, getTimeRange } from '../../domain/periods';
import { useDevice, useProfile } from '../../hooks/use-app';
import { useSchool } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';
import { buildRowLabel, describeEntry, describeKind, describeLesson } from '../../i18n/entry-text';
import { KIND_STYLES } from '../../theme/kinds';

const SECTION_CLASS_NAME = 'flex-row gap-2.5 px-3 py-2.5';

function TimeColumn({ item, timeRange, isCurrent }) {
  return (
    <View className="w-11.5 items-center pt-1.5">
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={twMerge(
          'font-bold text-base',
          item.periodTo > 9 && 'text-md',
          isCurrent && 'text-primary-text',
        )}
      >
        {formatPeriodRange(item)}
      </Text>
      {timeRange && (
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="text-center text-2xs text-foreground-muted"
        >
          {`${timeRange.startTime}\n${timeRange.endTime}`}
        </Text>
      )}
    </View>
  );
}

function LessonSection({ item, catalog, nowText }) {
  const { t } = useTranslation();
  const description = describeLesson(item.lesson, catalog);
  return (
    <View
      accessible
      role="group"
      aria-label={buildRowLabel({ periodRange: item, description, details: [nowText] }, t)}
      className={SECTION_CLASS_NAME}
    >
      <View className={`w-1 rounded-full bg-${catalog.getLessonSubject(item.lesson).hue}-solid`} />
      <EntrySummary description={description} tags={nowText && <Tag hue="blue" text={nowText} />} />
    </View>
  );
}

function EntrySection({ entry, item, catalog, nowText, onPress }) {
  const { t } = useTranslation();
  const isTeacher = useProfile().role === 'teacher';
  const { lesson, entries } = item;
  const isFirst = entry === entries[0];
  const isOtherSubject = isFirst && compareWithLesson(entry, lesson, catalog) === 'different';
  const description = describeEntry(entry, {
    lesson: isFirst && !isOtherSubject ? lesson : null,
    catalog,
    t,
  });
  const isReplaced = !isFirst && replacesEntry(entries[0], entry);
  const classNames = isTeacher ? entry.classIds.join(', ') : null;
  const lessonHint =
    isOtherSubject && t('agenda.ownLesson', { subject: catalog.getLessonSubject(lesson).name });
  const note = [entry.note, lessonHint].filter(Boolean).join('\n');
  const statusText = isReplaced ? t('agenda.replaced') : describeKind(entry, t);
  const { hue, icon } = KIND_STYLES[entry.kind];

  return (
    <Touchable
      aria-label={buildRowLabel(
        { periodRange: item, description, details: [statusText, classNames, note, nowText] },
        t,
      )}
      className={twMerge(
        SECTION_CLASS_NAME,
        `bg-${hue}-tint`,
        !isFirst && 'border-t border-border',
      )}
      onPress={() => onPress(entry)}
    >
      <View className={`w-1 rounded-full bg-${hue}-solid`} />
      <EntrySummary
        description={description}
        isCancelled={entry.kind === 'cancelled'}
        classNames={classNames}
        note={note || null}
        tags={
          <View className="max-w-full flex-row flex-wrap gap-1">
            <Tag hue={hue} icon={icon} text={statusText} className="bg-surface" />
            {nowText && <Tag hue="blue" text={nowText} className="bg-surface" />}
          </View>
        }
      />
    </Touchable>
  );
}

/** @param {{ item: import('../../domain/agenda').AgendaItem }} props */
export function AgendaCard({ date, item, catalog, onEntryPress }) {
  const { t } = useTranslation();
  const timeRange = getTimeRange(item, useSchool().periods);
  const remainingMinutes = useDevice(({ now }) =>
    timeRange && !item.isFree ? getRemainingMinutes(date, timeRange, now) : null,
  );
  const nowText = remainingMinutes === null ? null : t('agenda.now', { minutes: remainingMinutes });
  const [firstEntry] = item.entries;

  return (
    <View className="flex-row gap-1.5">
      <TimeColumn item={item} timeRange={timeRange} isCurrent={nowText !== null} />
      <View
        className={twMerge(
          'flex-1 overflow-hidden rounded-2xl border border-border bg-surface',
          firstEntry && `border-${KIND_STYLES[firstEntry.kind].hue}-text/30`,
          nowText && 'border-2 border-primary-text',
        )}
      >
        {!firstEntry && <LessonSection item={item} catalog={catalog} nowText={nowText} />}
        {item.entries.map((entry) => (
          <EntrySection
            key={entry.id}
            entry={entry}
            item={item}
            catalog={catalog}
            nowText={entry === firstEntry ? nowText : null}
            onPress={onEntryPress}
          />
        ))}
      </View>
    </View>
  );
}
