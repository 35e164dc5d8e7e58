import { View } from 'react-native';
import { HeaderButton } from '../../components/HeaderButton';
import {
  ResourceBanner,
  ResourcePlaceholder,
  useLastUpdatedText,
} from '../../components/ResourceState';
import { COLUMN_CLASS_NAME, Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getMenuWeek, getOpeningDate, getWeekMenu, MENU_WEEKS } from '../../domain/menu';
import { getUpcomingSchoolDay } from '../../domain/school-date';
import { useAccount, useToday } from '../../hooks/use-app';
import { useResource } from '../../hooks/use-resource';
import { useSelectedDate } from '../../hooks/use-selected-date';
import { useSheet } from '../../hooks/use-sheet';
import { useTranslation } from '../../hooks/use-translation';
import { AllergenSheet } from './AllergenSheet';
import { WeekMenu } from './WeekMenu';

export function MenuScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const menu = useResource(account.menu);
  const lastUpdatedText = useLastUpdatedText(menu);
  const allergenSheet = useSheet();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const date = selectedDate ?? getUpcomingSchoolDay(today);
  const week = getMenuWeek(date, today);

  return (
    <Screen
      title={t('tabs.menu')}
      subtitle={lastUpdatedText}
      action={
        <HeaderButton
          icon="information-circle-outline"
          text={t('menu.allergens')}
          onPress={() => allergenSheet.openSheet({})}
        />
      }
      onRefresh={account.refreshAll}
    >
      <View className={`${COLUMN_CLASS_NAME} gap-2.5 pb-2`}>
        <ResourceBanner resource={menu} />
        <SegmentedControl
          label={t('menu.week')}
          options={MENU_WEEKS.map((value) => ({ value, label: t(`menu.${value}`) }))}
          value={week}
          onChange={(nextWeek) => setSelectedDate(getOpeningDate(nextWeek, today))}
        />
      </View>
      <ScrollContent key={week} onRefresh={account.refreshAll}>
        {menu.data ? (
          <WeekMenu
            days={getWeekMenu(menu.data, week, today)}
            date={date}
            onDishPress={(dish) => allergenSheet.openSheet({ dish })}
          />
        ) : (
          <ResourcePlaceholder resource={menu} onRetry={account.refreshAll} />
        )}
      </ScrollContent>
      <AllergenSheet sheet={allergenSheet} />
    </Screen>
  );
}
