import { useState } from 'react';
import { View } from 'react-native';
import { AnnouncementList, Banner } from '../../components/Banner';
import { CardList } from '../../components/Card';
import { DayHeading } from '../../components/DayHeading';
import { EmptyState } from '../../components/EmptyState';
import { getMonday, getWeekParity } from '../../domain/school-date';
import { groupByDate, isPlanCurrent } from '../../domain/substitutions';
import { useAccount, useProfile, useToday } from '../../hooks/use-app';
import { useEntries } from '../../hooks/use-entries';
import { useResourceData } from '../../hooks/use-resource';
import { useSubjectCatalog } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';
import { SubstitutionRow } from './SubstitutionRow';
import { useHighlightedEntryId } from './use-highlighted-entry-id';
import { useNewHashes } from './use-new-hashes';

/** "Everything runs as planned" is said only of a current, published plan. */
function NoSubstitutions({ plan }) {
  const { t } = useTranslation();
  const today = useToday();
  const title = t('substitutions.empty');
  if (!isPlanCurrent(plan)) {
    return (
      <EmptyState icon="help" hue="slate" title={title} hint={t('substitutions.emptyOutdated')} />
    );
  }
  if (!plan.data.publishedDates.some((date) => date >= today)) {
    return (
      <EmptyState
        icon="hourglass"
        hue="slate"
        title={title}
        hint={t('substitutions.emptyUnpublished')}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      hue="green"
      title={title}
      hint={t('substitutions.emptyHint')}
    />
  );
}

export function SubstitutionList({ plan, onEntryPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useSubjectCatalog();
  const parityReference = useResourceData(useAccount().weekParity);
  const isTeacher = useProfile().role === 'teacher';
  const highlightedEntryId = useHighlightedEntryId();
  const { entries, allEntries } = useEntries();
  const newHashes = useNewHashes();
  const [showsHidden, setShowsHidden] = useState(false);

  const hiddenCount = allEntries.length - entries.length;
  const listedEntries = showsHidden ? allEntries : entries;
  const announcements = plan.data.announcements.filter(({ date }) => date >= today);
  const days = groupByDate(listedEntries, announcements);

  function getWeekLabel(date, index) {
    const startsWeek = index === 0 || getMonday(date) !== getMonday(days[index - 1].date);
    if (!startsWeek || !parityReference) return null;
    return t('common.week', { parity: getWeekParity(date, parityReference) });
  }

  return (
    <>
      {listedEntries.length === 0 && <NoSubstitutions plan={plan} />}
      {days.map((day, index) => (
        <View key={day.date} className="gap-2.5">
          <DayHeading date={day.date} trailingText={getWeekLabel(day.date, index)} />
          {day.entries.length > 0 && (
            <CardList>
              {day.entries.map((entry) => (
                <SubstitutionRow
                  key={entry.id}
                  entry={entry}
                  catalog={catalog}
                  isNew={newHashes.includes(entry.hash)}
                  isHidden={showsHidden && !entries.includes(entry)}
                  isHighlighted={entry.id === highlightedEntryId}
                  showsClasses={isTeacher}
                  onPress={onEntryPress}
                />
              ))}
            </CardList>
          )}
          <AnnouncementList announcements={day.announcements} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Banner
          hue="slate"
          icon="eye-off-outline"
          text={t('courses.hiddenEntryCount', { count: hiddenCount })}
          action={{
            label: t(showsHidden ? 'courses.hideEntries' : 'courses.showEntries'),
            onPress: () => setShowsHidden(!showsHidden),
          }}
        />
      )}
    </>
  );
}
