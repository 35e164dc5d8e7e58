import { View } from 'react-native';

/** A timetable with one free period. scripts/render-icons.mjs draws the same for the icon files. */
export function Logo({ size }) {
  const cellStyle = { width: size * 0.25, height: size * 0.25, borderRadius: size * 0.07 };
  const gap = size * 0.06;
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-primary"
      style={{ width: size, height: size, borderRadius: size * 0.28, gap }}
    >
      <View className="flex-row" style={{ gap }}>
        <View className="bg-white" style={cellStyle} />
        <View className="bg-white" style={cellStyle} />
      </View>
      <View className="flex-row" style={{ gap }}>
        <View className="bg-white" style={cellStyle} />
        <View className="bg-logo-accent" style={{ ...cellStyle, borderRadius: size }} />
      </View>
    </View>
  );
}
