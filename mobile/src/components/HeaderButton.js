import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

/** A pill beside a screen's title. Without `text` it shows only its icon. */
export function HeaderButton({ icon, text, label = text, textClassName, onPress }) {
  return (
    <Touchable
      aria-label={label}
      className={twMerge(
        'h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border border-border bg-surface',
        text && 'px-3 xs:px-3.5',
      )}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={text ? 17 : 20} className="text-foreground" />}
      {text && (
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className={twMerge('font-semibold', textClassName)}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}
