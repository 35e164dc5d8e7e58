import { router, useIsFocused } from 'expo-router';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '../hooks/use-page-title';
import { useRefresh } from '../hooks/use-refresh';
import { useTranslation } from '../hooks/use-translation';
import { HeaderButton } from './HeaderButton';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

/** The width and padding of a screen's content: a centred column on a wide display. */
export const COLUMN_CLASS_NAME = 'mx-auto w-full max-w-2xl px-4';

/** The background, safe area and page title of a screen. */
export function ScreenFrame({ pageTitle, children }) {
  const { top, left, right } = useSafeAreaInsets();
  // On the website a covered screen stays in the page, where the Tab key must not reach it.
  const isFocused = useIsFocused();
  usePageTitle(pageTitle);
  return (
    <View
      role="main"
      className={`flex-1 bg-background ${isFocused ? '' : 'web:invisible'}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

function BackButton({ fallbackRoute }) {
  const { t } = useTranslation();
  const goBack = () => (router.canGoBack() ? router.back() : router.replace(fallbackRoute));
  return <HeaderButton icon="chevron-back" label={t('common.back')} onPress={goBack} />;
}

function RefreshButton({ onRefresh }) {
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.refresh')}
      className="-my-3.5 -ml-1.5 -mr-3 size-11 items-center justify-center rounded-full"
      onPress={startRefresh}
    >
      <View className={isRefreshing ? 'web:motion-safe:animate-spin' : undefined}>
        <Icon name="refresh" size={16} className="text-primary-text" />
      </View>
    </Touchable>
  );
}

/**
 * A screen with the large title.
 * @param {string} [props.backRoute] Shows a back button, which leads here when there is no history.
 * @param {() => void} [props.onRefresh] Shows a refresh button on the website, which cannot be pulled.
 */
export function Screen({
  title,
  pageTitle = title,
  subtitle,
  action,
  backRoute,
  onRefresh,
  children,
}) {
  return (
    <ScreenFrame pageTitle={pageTitle}>
      <View className={`${COLUMN_CLASS_NAME} flex-row items-center gap-2 pb-3 pt-3 wide:pt-8`}>
        {backRoute && <BackButton fallbackRoute={backRoute} />}
        <View className={backRoute ? 'ml-1 flex-1' : 'flex-1'}>
          <Text
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="font-bold text-2xl tracking-[-0.6px] xs:text-3xl"
          >
            {title}
          </Text>
          {subtitle && (
            <View className="flex-row items-center">
              <Text className="shrink text-sm text-foreground-muted">{subtitle}</Text>
              {Platform.OS === 'web' && onRefresh && <RefreshButton onRefresh={onRefresh} />}
            </View>
          )}
        </View>
        {action}
      </View>
      {children}
    </ScreenFrame>
  );
}
