import { View } from 'react-native';
import { useStore } from 'zustand';
import { getHideableCourse, isEntryHidden } from '../domain/courses';
import { getTimeRange } from '../domain/periods';
import { useAccount, useProfile } from '../hooks/use-app';
import { useResourceData } from '../hooks/use-resource';
import { useSchool, useSubjectCatalog } from '../hooks/use-school';
import { useTranslation } from '../hooks/use-translation';
import { describeEntry, describePeriods } from '../i18n/entry-text';
import { playSuccessHaptic } from '../services/haptics.service';
import { Button } from './Button';
import { CardList } from './Card';
import { ChangedValue } from './EntrySummary';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { KindTag } from './Tag';
import { Text } from './Text';

function DetailRow({ icon, label, change }) {
  return (
    <View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
      <Icon name={icon} />
      <View className="flex-1 gap-0.5">
        <Text className="text-xs text-foreground-muted">{label}</Text>
        <ChangedValue change={change} className="font-medium text-[15px]" />
      </View>
    </View>
  );
}

function CourseAction({ entry, onDone }) {
  const { t } = useTranslation();
  const catalog = useSubjectCatalog();
  const profile = useProfile();
  const { hiddenCourses, hideCourse, restoreCourse } = useStore(useAccount().courses);
  const course = getHideableCourse(entry, profile);
  if (!course) return null;

  const isHidden = isEntryHidden(entry, profile, hiddenCourses);
  function toggleCourse() {
    (isHidden ? restoreCourse : hideCourse)(course);
    playSuccessHaptic();
    onDone();
  }

  return (
    <View className="gap-2">
      <Button
        variant="secondary"
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={t(isHidden ? 'courses.restoreCourse' : 'courses.hide')}
        onPress={toggleCourse}
      />
      <Text className="text-center text-sm text-foreground-muted">
        {t(isHidden ? 'courses.restoreHint' : 'courses.hideHint', {
          subject: catalog.getPlanSubject(course.subject).name,
          teacher: course.teacher,
        })}
      </Text>
    </View>
  );
}

/** The full details of the entry in `sheet`, a result of useSheet. */
export function EntrySheet({ sheet }) {
  const { t, formatDate } = useTranslation();
  const catalog = useSubjectCatalog();
  const { periods } = useSchool();
  const substitutions = useResourceData(useAccount().plan)?.substitutions;
  if (!sheet.value) return null;

  // An import may change or withdraw the entry while the sheet is open.
  const currentEntry = substitutions?.find(({ id, removed }) => id === sheet.value.id && !removed);
  const entry = currentEntry ?? sheet.value;

  const { title, previousTitle, teacher, room } = describeEntry(entry, { catalog, t });
  const timeRange = getTimeRange(entry, periods);
  const timeText = timeRange && `${timeRange.startTime} – ${timeRange.endTime}`;
  const rows = [
    { name: 'time', icon: 'time-outline', change: { current: timeText } },
    {
      name: 'subject',
      icon: 'book-outline',
      change: { previous: previousTitle, current: previousTitle && title },
    },
    { name: 'classes', icon: 'people-outline', change: { current: entry.classIds.join(', ') } },
    { name: 'teacher', icon: 'person-outline', change: teacher },
    { name: 'room', icon: 'location-outline', change: room },
    { name: 'note', icon: 'chatbox-outline', change: { current: entry.note } },
  ].filter(({ change }) => change.previous || change.current);

  return (
    <Sheet
      isOpen={sheet.isOpen && currentEntry !== undefined}
      title={title}
      subtitle={`${formatDate(entry.date, 'fullDate')} · ${describePeriods(entry, t)}`}
      onClose={sheet.closeSheet}
    >
      <KindTag entry={entry} className="self-start" />
      <CardList>
        {rows.map(({ name, icon, change }) => (
          <DetailRow key={name} icon={icon} label={t(`entry.${name}`)} change={change} />
        ))}
      </CardList>
      <CourseAction entry={entry} onDone={sheet.closeSheet} />
    </Sheet>
  );
}
