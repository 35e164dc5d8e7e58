import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field } from './Field';
import { Icon } from './Icon';

/** The bordered input. `accessory` is a control at its end. */
export function InputBox({ icon, accessory, isInvalid = false, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={twMerge(
        'min-h-12 flex-row items-center rounded-xl border border-border bg-surface p-px',
        isFocused && 'border-2 border-primary-text p-0',
        isInvalid && 'border-red-text',
      )}
    >
      {icon && (
        <View className="pl-3">
          <Icon name={icon} size={18} />
        </View>
      )}
      <TextInput
        aria-invalid={isInvalid}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColorClassName="accent-foreground-muted"
        className="min-h-11 min-w-0 flex-1 rounded-xl px-3 py-0 font-normal text-base text-foreground"
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

/** A text input bound to the field `name` of a react-hook-form `control`. */
export function TextField({ control, name, label, className, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={label} error={fieldState.error} className={className}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
