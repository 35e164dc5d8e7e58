import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from '../hooks/use-reduced-motion';
import { useTranslation } from '../hooks/use-translation';
import { CardList } from './Card';

/** Pulses its placeholder blocks while data loads. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonDay({ rowCount }) {
  return (
    <View className="mb-3 gap-2.5 pt-2">
      <View className="h-4 w-32 rounded-md bg-border" />
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row gap-3 p-3.5">
            <View className="size-11 rounded-xl bg-border" />
            <View className="flex-1 justify-center gap-2.5">
              <View className="h-3.5 w-1/2 rounded-md bg-border" />
              <View className="h-3 w-4/5 rounded-md bg-border" />
            </View>
            <View className="h-5 w-16 rounded-md bg-border" />
          </View>
        ))}
      </CardList>
    </View>
  );
}

export function ListSkeleton() {
  return (
    <Skeleton>
      <SkeletonDay rowCount={3} />
      <SkeletonDay rowCount={2} />
    </Skeleton>
  );
}
