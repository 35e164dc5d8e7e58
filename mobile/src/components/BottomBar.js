import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_CLASS_NAME } from './Screen';

/** Holds a screen's main action above the home bar. */
export function BottomBar({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <View className={`${COLUMN_CLASS_NAME} gap-2 py-3`}>{children}</View>
    </View>
  );
}
