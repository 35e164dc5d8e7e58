import { Banner } from '../../components/Banner';
import { CardList } from '../../components/Card';
import { DayHeading } from '../../components/DayHeading';
import { EmptyState } from '../../components/EmptyState';
import { ScrollTarget } from '../../components/ScrollContent';
import { useTranslation } from '../../hooks/use-translation';
import { DishRow } from './DishRow';

/** Lists `days`, scrolled to the first one from `date` on. */
export function WeekMenu({ days, date, onDishPress }) {
  const { t } = useTranslation();
  if (days.length === 0) {
    return (
      <EmptyState
        icon="restaurant"
        hue="amber"
        title={t('menu.empty')}
        hint={t('menu.emptyHint')}
      />
    );
  }

  const targetDay = days.find((day) => day.date >= date);
  return days.map((day) => (
    <ScrollTarget key={day.date} isActive={day === targetDay} className="gap-2.5">
      <DayHeading date={day.date} />
      {day.closed || day.dishes.length === 0 ? (
        <Banner
          hue="slate"
          icon="lock-closed-outline"
          text={t(day.closed ? 'menu.closed' : 'menu.empty')}
        />
      ) : (
        <CardList>
          {day.dishes.map((dish, index) => (
            <DishRow key={index} dish={dish} onPress={() => onDishPress(dish)} />
          ))}
        </CardList>
      )}
    </ScrollTarget>
  ));
}
