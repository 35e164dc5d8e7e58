import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/use-reduced-motion';
import { useTranslation } from '../hooks/use-translation';
import { useThemeColor } from '../theme/use-theme-color';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';
import { useDragToClose } from './use-drag-to-close';

const MODAL_STYLE = { margin: 0 };
const FILL_STYLE = { flex: 1 };

function SheetHeader({ title, subtitle, dragHandlers, onClose }) {
  const { t } = useTranslation();
  return (
    <View
      className="flex-row items-start gap-2 pb-3 pl-5 pr-2 pt-4 web:touch-none web:select-none"
      {...dragHandlers}
    >
      <View className="absolute inset-x-0 top-2 items-center wide:hidden">
        <View className="h-1 w-9 rounded-full bg-track" />
      </View>
      <View className="min-h-11 flex-1 justify-center pt-1">
        <Text
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="font-bold text-xl tracking-[-0.3px]"
        >
          {title}
        </Text>
        {subtitle && <Text className="mt-0.5 text-sm text-foreground-muted">{subtitle}</Text>}
      </View>
      <Touchable
        aria-label={t('common.close')}
        className="size-11 items-center justify-center rounded-full"
        onPress={onClose}
      >
        <Icon name="close" size={24} />
      </Touchable>
    </View>
  );
}

/** A bottom sheet, or a centred dialog on a wide display. `footer` stays visible while `children` scroll. */
export function Sheet({ isOpen, title, subtitle, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : 240;
  const scrimColor = useThemeColor('scrim');
  const { dragHandlers, dragStyle } = useDragToClose(onClose);

  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      style={MODAL_STYLE}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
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
      <Animated.View pointerEvents="box-none" style={[FILL_STYLE, dragStyle]}>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          className="flex-1 justify-end wide:justify-center"
        >
          <View
            onAccessibilityEscape={onClose}
            className="w-full max-w-xl shrink self-center rounded-t-3xl bg-surface wide:rounded-3xl"
            style={{ marginTop: insets.top + 12, paddingBottom: Math.max(insets.bottom, 20) }}
          >
            <SheetHeader
              title={title}
              subtitle={subtitle}
              dragHandlers={dragHandlers}
              onClose={onClose}
            />
            <ScrollView
              className="shrink grow-0"
              contentContainerClassName="gap-3.5 px-5"
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-2.5 px-5 pt-4">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}
