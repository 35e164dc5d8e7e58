import { Switch, View } from 'react-native';
import { useThemeColor } from '../theme/use-theme-color';

/** Shows a switch's state. The row around it is the control. */
export function Toggle({ isOn }) {
  const trackColor = { true: useThemeColor('primary'), false: useThemeColor('track') };
  const thumbColor = useThemeColor('white');
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={isOn} trackColor={trackColor} thumbColor={thumbColor} />
    </View>
  );
}
