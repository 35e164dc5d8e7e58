import { useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';

const CLOSE_DISTANCE = 80;

/**
 * Lets a sheet follow a downward drag of its header, and calls `onClose` after a long one.
 * The modal's own swipe covers the whole sheet, where it would compete with scrolling.
 */
export function useDragToClose(onClose) {
  const [translateY] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);
  const getDistance = ({ nativeEvent }) => Math.max(nativeEvent.pageY - startYRef.current, 0);

  function resetPosition() {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateY, { toValue: 0, duration: 240, useNativeDriver }).start();
  }

  return {
    dragStyle: { transform: [{ translateY }] },
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        startYRef.current = nativeEvent.pageY;
      },
      onResponderMove: (event) => translateY.setValue(getDistance(event)),
      onResponderRelease(event) {
        // `onClose` may ask a question instead of closing, so the sheet always returns.
        resetPosition();
        if (getDistance(event) > CLOSE_DISTANCE) onClose();
      },
      onResponderTerminate: resetPosition,
    },
  };
}
