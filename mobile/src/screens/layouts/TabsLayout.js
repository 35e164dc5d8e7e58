import { Redirect, router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { needsClassSetup } from '../../domain/profile';
import { useAccount, useApp, useProfile } from '../../hooks/use-app';
import { useResourceData } from '../../hooks/use-resource';
import { TAB_ICONS, TabBar } from './TabBar';

// The `wide` breakpoint of the theme.
const SIDE_BAR_MIN_WIDTH = 900;

function openTabRoute(route) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(route);
}

export function TabsLayout() {
  const { pushService } = useApp().services;
  const classes = useResourceData(useAccount().classes);
  const isSetupNeeded = needsClassSetup(useProfile(), classes);
  const isSideBar = useWindowDimensions().width >= SIDE_BAR_MIN_WIDTH;

  useEffect(
    () => (isSetupNeeded ? undefined : pushService.onOpen(openTabRoute)),
    [pushService, isSetupNeeded],
  );

  if (isSetupNeeded) return <Redirect href="/class-setup" />;
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false, tabBarPosition: isSideBar ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabBar
          isSideBar={isSideBar}
          activeName={state.routes[state.index].name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
