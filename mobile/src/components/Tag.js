import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useTranslation } from '../hooks/use-translation';
import { describeKind } from '../i18n/entry-text';
import { KIND_STYLES } from '../theme/kinds';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ hue, icon, text, className }) {
  return (
    <View
      className={twMerge(
        `max-w-full flex-row items-center gap-1 rounded-full px-2 py-1 bg-${hue}-tint`,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} className={`text-${hue}-text`} />}
      <Text className={`shrink font-semibold text-xs text-${hue}-text`}>{text}</Text>
    </View>
  );
}

export function KindTag({ entry, className }) {
  const { t } = useTranslation();
  return <Tag {...KIND_STYLES[entry.kind]} text={describeKind(entry, t)} className={className} />;
}
