import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills the free space of a screen. `children` are its buttons. */
export function EmptyState({ icon, hue, title, hint, children }) {
  return (
    <View className="grow items-center px-4 py-4">
      <View className="grow-[2]" />
      <View className={`size-24 items-center justify-center rounded-[32px] bg-${hue}-tint`}>
        <View className={`size-16 items-center justify-center rounded-[20px] bg-${hue}-solid`}>
          <Icon name={icon} size={32} className="text-white" />
        </View>
      </View>
      <Text role="heading" aria-level={2} className="mt-4 max-w-80 text-center font-bold text-lg">
        {title}
      </Text>
      {hint && (
        <Text className="mt-2 max-w-88 text-center text-[15px] leading-[21px] text-foreground-secondary">
          {hint}
        </Text>
      )}
      {children && <View className="mt-5 gap-2">{children}</View>}
      <View className="grow-[4]" />
    </View>
  );
}
