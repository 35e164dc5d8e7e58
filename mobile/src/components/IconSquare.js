import { View } from 'react-native';
import { Icon } from './Icon';

export function IconSquare({ icon, hue }) {
  return (
    <View className={`size-8 items-center justify-center rounded-[10px] bg-${hue}-solid`}>
      <Icon name={icon} size={18} className="text-white" />
    </View>
  );
}
