import { useStore } from 'zustand';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { InfoRow, SectionLabel } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/use-app';
import { useSubjectCatalog } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';

function HiddenCourseRow({ course, onRestore }) {
  const { t } = useTranslation();
  const { name, hue } = useSubjectCatalog().getPlanSubject(course.subject);
  return (
    <InfoRow icon="eye-off" hue={hue} title={name} hint={course.teacher}>
      <HeaderButton
        text={t('courses.restore')}
        label={`${t('courses.restore')}: ${name}, ${course.teacher}`}
        textClassName="text-primary-text"
        onPress={onRestore}
      />
    </InfoRow>
  );
}

export function CoursesScreen() {
  const { t } = useTranslation();
  const { hiddenCourses, restoreCourse } = useStore(useAccount().courses);
  return (
    <Screen title={t('courses.title')} backRoute="/settings">
      <ScrollContent reachesBottomEdge>
        {hiddenCourses.length === 0 ? (
          <EmptyState
            icon="funnel"
            hue="violet"
            title={t('courses.emptyTitle')}
            hint={t('courses.emptyHint')}
          />
        ) : (
          <>
            <SectionLabel text={t('courses.listTitle')} />
            <CardList>
              {hiddenCourses.map((course) => (
                <HiddenCourseRow
                  key={`${course.subject}/${course.teacher}`}
                  course={course}
                  onRestore={() => restoreCourse(course)}
                />
              ))}
            </CardList>
            <Text className="px-1 text-sm leading-[18px] text-foreground-muted">
              {t('courses.listHint')}
            </Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
