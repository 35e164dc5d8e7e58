import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-primary', text: 'text-white' },
  secondary: { box: 'border border-border bg-surface', text: 'text-foreground' },
  danger: { box: 'bg-red-tint', text: 'text-red-text' },
  plain: { box: '', text: 'text-primary-text' },
};

export function Button({ label, icon, variant = 'primary', isBusy = false, className, onPress }) {
  const { box, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      className={twMerge(
        'min-h-13 flex-row items-center justify-center gap-2 rounded-[14px] px-5 py-2',
        box,
        className,
      )}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator aria-hidden colorClassName="accent-white" />}
      {icon && !isBusy && <Icon name={icon} size={19} className={text} />}
      <Text className={`shrink text-center font-semibold text-base ${text}`}>{label}</Text>
    </Touchable>
  );
}
