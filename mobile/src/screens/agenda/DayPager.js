import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { addSchoolDays, countSchoolDays } from '../../domain/school-date';

const SLIDE_DURATION_MS = 220;
const SWIPE_DISTANCE = 60;
// A fast flick counts as the distance that it would cover in this time.
const FLICK_SECONDS = 0.15;

const FILL_STYLE = { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 };

/** A browser ends a mouse drag with a click on the card where it began. */
function useClickSuppression(isDragged) {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isDragged) return undefined;
    const stopClick = (event) => event.stopPropagation();
    document.addEventListener('click', stopClick, { capture: true, once: true });
    return () => document.removeEventListener('click', stopClick, { capture: true });
  }, [isDragged]);
}

function Page({ index, position, width, isCurrent, children }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[FILL_STYLE, slideStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * Shows `renderDay(date)`, follows a horizontal drag, and slides whenever `date` changes.
 * Pages are numbered in school days from the first date shown; `position` is the fractional page
 * on screen. The neighbouring days are mounted only while it moves.
 */
export function DayPager({ date, renderDay, onMove }) {
  const [originDate] = useState(date);
  const index = countSchoolDays(originDate, date);
  const [settledIndex, setSettledIndex] = useState(index);
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const position = useSharedValue(index);

  function slideToIndex() {
    'worklet';
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(
      withTiming(index, { duration: SLIDE_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(setSettledIndex, index);
      }),
    );
  }

  const startSlide = useEffectEvent(slideToIndex);
  useEffect(() => startSlide(), [index]);

  const swipe = Gesture.Pan()
    .withTestId('agenda-swipe')
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setSettledIndex, null))
    .onUpdate(({ translationX }) => position.set(index - clamp(translationX / width, -1, 1)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      const isSwipe =
        isCompleted && Math.abs(distance) > SWIPE_DISTANCE && distance * translationX > 0;
      if (isSwipe) scheduleOnRN(onMove, distance < 0 ? 1 : -1);
      else slideToIndex();
    });

  useClickSuppression(settledIndex === null);

  const offsets = settledIndex === index ? [0] : [-1, 0, 1];
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {offsets.map((offset) => (
            <Page
              key={index + offset}
              index={index + offset}
              position={position}
              width={width}
              isCurrent={offset === 0}
            >
              {renderDay(addSchoolDays(date, offset))}
            </Page>
          ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
