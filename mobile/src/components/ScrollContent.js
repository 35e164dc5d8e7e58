import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { useRefresh } from '../hooks/use-refresh';
import { useThemeColor } from '../theme/use-theme-color';
import { COLUMN_CLASS_NAME } from './Screen';

const ScrollToViewContext = createContext(null);

/**
 * The scrolling column of a screen.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.reachesBottomEdge] No bar follows: keeps content above the home bar and keyboard.
 */
export function ScrollContent({ onRefresh, reachesBottomEdge = false, className, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  const { bottom } = useSafeAreaInsets();
  const spinnerColor = useThemeColor('primary');

  const scrollToView = useCallback((view, offset) => {
    view.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(y - offset, 0), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets={reachesBottomEdge}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            colors={[spinnerColor]}
            tintColor={spinnerColor}
          />
        )
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        className={twMerge(COLUMN_CLASS_NAME, 'grow gap-2.5 pb-5', className)}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
      {reachesBottomEdge && <View style={{ height: bottom }} />}
    </ScrollView>
  );
}

/** A view that its ScrollContent scrolls to, `offset` below the top, when `isActive` turns true. */
export function ScrollTarget({ isActive, offset = 0, ...props }) {
  const viewRef = useRef(null);
  const scrollToView = use(ScrollToViewContext);
  useEffect(() => {
    if (isActive) scrollToView(viewRef.current, offset);
  }, [isActive, offset, scrollToView]);
  return <View ref={viewRef} collapsable={false} {...props} />;
}
