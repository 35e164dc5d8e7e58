import { useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/use-reduced-motion';
import { useThemeColor } from '../theme/use-theme-color';

const MODAL_STYLE = { margin: 0 };

/** Slides `children` in over a scrim. The scrim and Android's back button call `onClose`. */
export function SheetModal({ isOpen, label, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : 240;
  const scrimColor = useThemeColor('scrim');

  return (
    <Modal
      aria-label={label}
      isVisible={isOpen}
      style={MODAL_STYLE}
      deviceWidth={width}
      deviceHeight={height + top + bottom}
      backdropColor={scrimColor}
      backdropOpacity={0.5}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
    >
      {children}
    </Modal>
  );
}
