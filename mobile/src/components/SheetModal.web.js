import { useEffect, useState } from 'react';
import { Animated, Easing, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/use-reduced-motion';

const styles = StyleSheet.create({ overlay: { flex: 1, pointerEvents: 'box-none' } });

/** Modal's own animation would delay its focus trap, which then takes over a list opened meanwhile. */
function Entrance({ duration, children }) {
  const [translateY] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(translateY, { toValue: 0, duration, easing, useNativeDriver: false }).start();
  }, [translateY, duration]);
  return (
    <Animated.View style={[styles.overlay, { transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

/**
 * Slides `children` in over a scrim. The scrim and the Escape key call `onClose`.
 * The phone's modal library needs BackHandler, which the website does not have.
 */
export function SheetModal({ isOpen, label, onClose, children }) {
  const duration = useReducedMotion() ? 0 : 200;
  return (
    <Modal transparent aria-label={label} visible={isOpen} onRequestClose={onClose}>
      <View className="absolute inset-0 bg-scrim opacity-50" onClick={onClose} />
      <Entrance duration={duration}>{children}</Entrance>
    </Modal>
  );
}
