import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ action?: { label: string, onPress: () => void } }} props */
export function Banner({ hue, icon, text, action, role, className }) {
  const textColor = `text-${hue}-text`;
  return (
    <View
      role={role}
      aria-live={role === 'alert' ? 'polite' : undefined}
      className={twMerge(`flex-row gap-2.5 rounded-xl px-3 py-2.5 bg-${hue}-tint`, className)}
    >
      <Icon name={icon} size={18} className={textColor} />
      <View className="flex-1">
        <Text className={`font-medium leading-[19px] ${textColor}`}>{text}</Text>
        {action && (
          <Touchable
            className="-mb-2.5 -mt-1 min-h-11 justify-center self-start"
            onPress={action.onPress}
          >
            <Text className={`font-bold underline ${textColor}`}>{action.label}</Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function ErrorBanner(props) {
  return <Banner role="alert" hue="red" icon="alert-circle" {...props} />;
}

export function AnnouncementList({ announcements }) {
  return announcements.map(({ text }) => (
    <Banner key={text} hue="blue" icon="megaphone-outline" text={text} />
  ));
}
