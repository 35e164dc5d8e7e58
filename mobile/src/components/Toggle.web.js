import { View } from 'react-native';

/** Shows a switch's state. The row around it is the control, so it must not contain an input. */
export function Toggle({ isOn }) {
  return (
    <View
      className={`h-7 w-12 rounded-full p-0.5 transition-colors ${isOn ? 'bg-primary' : 'bg-track'}`}
    >
      <View
        className={`size-6 rounded-full bg-white transition-transform motion-reduce:transition-none ${isOn ? 'translate-x-5' : ''}`}
      />
    </View>
  );
}
