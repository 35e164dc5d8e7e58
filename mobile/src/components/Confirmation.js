import { View } from 'react-native';
import { useTranslation } from '../hooks/use-translation';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

/**
 * The body of a sheet that asks before a destructive action. It replaces an open sheet's content,
 * because iOS cannot present one modal while another is closing.
 */
export function Confirmation({ message, confirmLabel, errorText, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" className="text-[15px] leading-[22px] text-foreground-secondary">
        {message}
      </Text>
      {errorText && <ErrorBanner text={errorText} />}
      <View className="gap-2.5 pt-1">
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </>
  );
}
