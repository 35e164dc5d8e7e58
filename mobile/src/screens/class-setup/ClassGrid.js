import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Skeleton } from '../../components/Skeleton';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const GRID_CLASS_NAME = '-m-[5px] flex-row flex-wrap';
const CELL_CLASS_NAME = 'w-1/4 p-[5px]';

export function ClassGrid({ label, classes, selectedIds, allowsSeveral, onPress }) {
  return (
    <View
      role={allowsSeveral ? 'group' : 'radiogroup'}
      aria-label={label}
      className={GRID_CLASS_NAME}
    >
      {classes.map((schoolClass) => {
        const isSelected = selectedIds.includes(schoolClass.id);
        return (
          <View key={schoolClass.id} className={CELL_CLASS_NAME}>
            <Touchable
              role={allowsSeveral ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              className={twMerge(
                'min-h-14 grow items-center justify-center rounded-[14px] border border-border bg-surface px-1',
                isSelected && 'border-primary bg-primary',
              )}
              onPress={() => onPress(schoolClass.id)}
            >
              <Text
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className={twMerge(
                  'max-w-full text-center font-bold text-lg',
                  isSelected && 'text-white',
                )}
              >
                {schoolClass.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function ClassGridSkeleton() {
  return (
    <Skeleton>
      <View className="mb-4 h-12 rounded-[14px] bg-border" />
      <View className={GRID_CLASS_NAME}>
        {Array.from({ length: 20 }, (_, index) => (
          <View key={index} className={CELL_CLASS_NAME}>
            <View className="h-14 rounded-[14px] bg-border" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
