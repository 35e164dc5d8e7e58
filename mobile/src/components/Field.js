import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useTranslation } from '../hooks/use-translation';
import { Text } from './Text';

/** @param {{ error?: { message: string } }} props The message is a translation key. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" className="font-medium text-sm text-red-text">
      {t(error.message)}
    </Text>
  );
}

/** A form control with its label above and its error below. */
export function Field({ label, error, className, children }) {
  return (
    <View className={twMerge('gap-1.5', className)}>
      <Text className="font-semibold text-sm">{label}</Text>
      {children}
      <FieldError error={error} />
    </View>
  );
}
