import { Banner, ErrorBanner } from '../../components/Banner';
import { HeaderButton } from '../../components/HeaderButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TimetableGrid } from '../../components/TimetableGrid';
import { getUpcomingSchoolDay } from '../../domain/school-date';
import { useTimetable, useToday } from '../../hooks/use-app';
import { useWeekParity } from '../../hooks/use-school';
import { useSheet } from '../../hooks/use-sheet';
import { useTranslation } from '../../hooks/use-translation';
import { LessonEditor } from './LessonEditor';
import { TimetableMenu } from './TimetableMenu';

export function TimetableScreen() {
  const { t } = useTranslation();
  const { lessons, isUnreadable, loadLessons } = useTimetable();
  const parity = useWeekParity(getUpcomingSchoolDay(useToday()));
  const editorSheet = useSheet();
  const menuSheet = useSheet();
  const subtitleParts = [
    parity && t('common.week', { parity }),
    t('timetable.lessonCount', { count: lessons.length }),
  ];

  return (
    <Screen
      title={t('tabs.timetable')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      action={
        <HeaderButton
          icon="ellipsis-horizontal"
          label={t('timetable.menu')}
          onPress={() => menuSheet.openSheet(true)}
        />
      }
    >
      <ScrollContent className="px-3 pb-2.5">
        {isUnreadable && (
          <ErrorBanner
            text={t('timetable.unreadable')}
            action={{ label: t('common.retry'), onPress: loadLessons }}
          />
        )}
        {!isUnreadable && lessons.length === 0 && (
          <Banner hue="blue" icon="add-circle-outline" text={t('timetable.emptyHint')} />
        )}
        <TimetableGrid lessons={lessons} onCellPress={editorSheet.openSheet} />
      </ScrollContent>
      {editorSheet.value && (
        <LessonEditor
          key={`editor-${editorSheet.key}`}
          cell={editorSheet.value}
          parity={parity}
          isOpen={editorSheet.isOpen}
          onClose={editorSheet.closeSheet}
        />
      )}
      <TimetableMenu
        key={`menu-${menuSheet.key}`}
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.closeSheet}
      />
    </Screen>
  );
}
