import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string }[] }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-[14px] border border-border bg-surface"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11.5 flex-1 rounded-[13px] p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className={twMerge(
                'grow items-center justify-center rounded-[11px] px-0.5',
                isSelected && 'bg-primary',
              )}
            >
              <Text
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                className={twMerge(
                  'max-w-full font-semibold text-sm xs:text-md',
                  isSelected ? 'text-white' : 'text-foreground-secondary',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
