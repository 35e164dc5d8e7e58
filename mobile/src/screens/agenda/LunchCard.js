import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { findLunchDish } from '../../domain/menu';
import { useAccount } from '../../hooks/use-app';
import { useResourceData } from '../../hooks/use-resource';
import { useTranslation } from '../../hooks/use-translation';

export function LunchCard({ date }) {
  const { t } = useTranslation();
  const dish = findLunchDish(useResourceData(useAccount().menu) ?? [], date);
  if (!dish) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="w-11.5 items-center">
        <Icon name="restaurant-outline" />
      </View>
      <Touchable
        role="link"
        className="flex-1 flex-row items-center gap-2 rounded-2xl border border-dashed border-track px-3.5 py-3"
        onPress={() => router.navigate(`/menu?date=${date}`)}
      >
        <View className="flex-1 gap-0.5">
          <Text className="text-sm text-foreground-muted">{t('agenda.lunch')}</Text>
          <Text numberOfLines={2} className="font-semibold text-[15px]">
            {dish.name}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
}
