import { useWindowDimensions, View } from 'react-native';
import { IconSquare } from '../../components/IconSquare';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { findAllergenName } from '../../domain/menu';
import { useSchool } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';

const CATEGORY_STYLES = {
  main: { icon: 'restaurant', hue: 'amber' },
  vegetarian: { icon: 'leaf', hue: 'green' },
  dessert: { icon: 'ice-cream', hue: 'pink' },
  other: { icon: 'cafe', hue: 'slate' },
};

export function AllergenCode({ code }) {
  return (
    <View className="min-w-6 max-w-full items-center rounded-md bg-slate-tint px-1.5 py-0.5">
      <Text className="font-semibold text-xs text-slate-text">{code}</Text>
    </View>
  );
}

export function DishRow({ dish, onPress }) {
  const { t, formatPrice } = useTranslation();
  const legend = useSchool().allergens;
  // Beside the price, enlarged text would break inside words.
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const category = t(`menu.categories.${dish.category}`);
  const price = dish.priceCents === null ? null : formatPrice(dish.priceCents);
  const allergenNames = dish.allergens.map((code) => findAllergenName(code, legend) ?? code);
  const allergenText =
    allergenNames.length > 0 && `${t('menu.allergens')}: ${allergenNames.join(', ')}`;

  return (
    <Touchable
      aria-label={[dish.name, category, price, allergenText].filter(Boolean).join(', ')}
      className="flex-row gap-3 bg-surface px-3.5 py-3"
      onPress={onPress}
    >
      <IconSquare {...CATEGORY_STYLES[dish.category]} />
      <View className="flex-1 gap-1.5">
        <View className={hasLargeText ? 'gap-1' : 'flex-row justify-between gap-3'}>
          <Text className="shrink font-semibold text-[15px] leading-5 xs:text-base">
            {dish.name}
          </Text>
          {price && <Text className="font-bold text-[15px] leading-5">{price}</Text>}
        </View>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text className="mr-0.5 text-sm text-foreground-muted">{category}</Text>
          {dish.allergens.map((code) => (
            <AllergenCode key={code} code={code} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
