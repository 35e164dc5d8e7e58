import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../hooks/use-translation';
import { Icon } from './Icon';
import { SheetModal } from './SheetModal';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';
import { useDragToClose } from './use-drag-to-close';

// Taps beside the sheet pass through to the scrim.
const styles = StyleSheet.create({ overlay: { flex: 1, pointerEvents: 'box-none' } });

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
  const { dragHandlers, dragStyle } = useDragToClose(onClose);

  return (
    <SheetModal isOpen={isOpen} label={title} onClose={onClose}>
      <Animated.View style={[styles.overlay, dragStyle]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={styles.overlay}
          className="justify-end wide:justify-center"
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
    </SheetModal>
  );
}
