import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * Shows a replaced value struck through beside the new one.
 * @param {{ change: import('../i18n/entry-text').ValueChange }} props
 */
export function ChangedValue({ change, className = 'text-foreground-secondary' }) {
  const { previous, current } = change;
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-1">
      {previous && <StruckText text={previous} className={className} />}
      {previous && current && <Icon name="arrow-forward" size={12} />}
      {current && (
        <Text className={twMerge('shrink', className, previous && 'font-bold text-foreground')}>
          {current}
        </Text>
      )}
    </View>
  );
}

function StruckText({ text, className }) {
  return (
    <Text
      className={twMerge('shrink', className, 'text-foreground-secondary')}
      style={{ textDecorationLine: 'line-through' }}
    >
      {text}
    </Text>
  );
}

function Detail({ icon, change }) {
  if (!change.previous && !change.current) return null;
  return (
    <View className="max-w-full flex-row gap-1">
      <View className="pt-0.5">
        <Icon name={icon} size={14} />
      </View>
      <ChangedValue change={change} />
    </View>
  );
}

/**
 * The text of a list row or agenda card.
 * @param {ReturnType<typeof import('../i18n/entry-text').describeEntry>} props.description
 * @param {import('react').ReactNode} props.badge Follows the title.
 * @param {import('react').ReactNode} props.tags Ends the title's line.
 */
export function EntrySummary({ description, isCancelled, classNames, note, badge, tags }) {
  const { title, previousTitle, teacher, room } = description;
  const titleChange = isCancelled
    ? { previous: title, current: null }
    : { previous: previousTitle, current: title };
  return (
    <View className="flex-1 gap-1">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <ChangedValue change={titleChange} className="font-bold text-base" />
          {badge}
        </View>
        {tags}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        <Detail icon="people-outline" change={{ current: classNames }} />
        <Detail icon="person-outline" change={teacher} />
        <Detail icon="location-outline" change={room} />
      </View>
      {note && <Text className="leading-[19px] text-foreground-secondary">{note}</Text>}
    </View>
  );
}
