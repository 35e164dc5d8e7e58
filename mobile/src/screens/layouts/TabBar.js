import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnseenHashes } from '../../hooks/use-entries';
import { useTranslation } from '../../hooks/use-translation';

export const TAB_ICONS = {
  substitutions: 'swap-horizontal',
  agenda: 'today',
  timetable: 'grid',
  menu: 'restaurant',
  settings: 'settings',
};

function CountBadge({ count }) {
  return (
    <View className="absolute -top-1.5 left-3.5 h-5 min-w-5 items-center justify-center rounded-full border-2 border-surface bg-red-solid px-1">
      <Text allowFontScaling={false} className="font-bold text-3xs text-white">
        {Math.min(count, 99)}
      </Text>
    </View>
  );
}

function Tab({ name, isActive, isSideBar, badgeCount, onPress }) {
  const { t } = useTranslation();
  const title = t(`tabs.${name}`);
  const color = isActive ? 'text-primary-text' : 'text-foreground-muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? t('tabs.withNewCount', { title, count: badgeCount }) : title}
      className={twMerge(
        'min-h-12 items-center rounded-xl',
        isSideBar ? 'flex-row gap-3 px-3' : 'min-w-11 grow justify-center gap-1 pb-1 pt-2',
        isSideBar && isActive && 'bg-blue-tint',
      )}
      onPress={onPress}
    >
      <View>
        <Icon
          name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          className={color}
        />
        {badgeCount > 0 && <CountBadge count={badgeCount} />}
      </View>
      <Text
        allowFontScaling={isSideBar}
        className={twMerge(
          'font-semibold',
          isSideBar ? 'text-[15px]' : 'min-w-12 text-center text-3xs xs:min-w-16 xs:text-2xs',
          color,
        )}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function TabBar({ activeName, isSideBar, onSelect }) {
  const { top, bottom } = useSafeAreaInsets();
  const unseenCount = useUnseenHashes().length;
  return (
    <View
      role="navigation"
      className={twMerge('border-border bg-surface', isSideBar ? 'w-60 border-r px-3' : 'border-t')}
      style={{ paddingTop: isSideBar ? top : 0, paddingBottom: Math.max(bottom, 4) }}
    >
      {isSideBar && (
        <View className="flex-row items-center gap-3 px-2 pb-6 pt-9">
          <Logo size={36} />
          <Text className="font-bold text-xl">Freistunde</Text>
        </View>
      )}
      <View role="tablist" className={isSideBar ? 'gap-1' : 'flex-row px-1'}>
        {Object.keys(TAB_ICONS).map((name) => (
          <Tab
            key={name}
            name={name}
            isActive={name === activeName}
            isSideBar={isSideBar}
            badgeCount={name === 'substitutions' ? unseenCount : 0}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}
