import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-13 flex-row items-center gap-3 px-3.5 py-2.5';

function RowContent({ icon, hue, title, hint, value }) {
  return (
    <>
      {icon && <IconSquare icon={icon} hue={hue} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text className="font-semibold text-[15px]">{title}</Text>
          {hint && <Text className="mt-0.5 text-sm text-foreground-muted">{hint}</Text>}
        </View>
        {value && <Text className="shrink text-foreground-muted">{value}</Text>}
      </View>
    </>
  );
}

/** A row of a CardList that shows text and, as `children`, controls of its own. */
export function InfoRow({ children, ...content }) {
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

export function LinkRow({ role, trailingIcon = 'chevron-forward', onPress, ...content }) {
  return (
    <Touchable role={role} className={ROW_CLASS_NAME} onPress={onPress}>
      <RowContent {...content} />
      <View className="-ml-2">
        <Icon name={trailingIcon} size={18} />
      </View>
    </Touchable>
  );
}

export function SwitchRow({ isOn, className, onChange, ...content }) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      className={twMerge(ROW_CLASS_NAME, className)}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} />
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

export function RadioRow({ isSelected, onPress, ...content }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} className={ROW_CLASS_NAME} onPress={onPress}>
      <RowContent {...content} />
      {isSelected && <Icon name="checkmark-circle" size={22} className="text-primary-text" />}
    </Touchable>
  );
}

export function SectionLabel({ text }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      className="-mb-1 mt-1.5 px-1 font-semibold text-sm text-foreground-muted"
    >
      {text}
    </Text>
  );
}
