import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/Row';
import { useDevice, useProfile } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';

/** Gives the reason for notifications before the system asks, which it does only once. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const permission = useDevice((state) => state.permission);
  const requestPermission = useDevice((state) => state.requestPermission);
  const { notifyEnabled, hasDismissedPermissionPrompt, dismissPermissionPrompt } = useProfile();
  if (permission !== 'undetermined' || !notifyEnabled || hasDismissedPermissionPrompt) return null;

  return (
    <Card className="pt-1">
      <InfoRow
        icon="notifications"
        hue="blue"
        title={t('permission.title')}
        hint={t('permission.reason')}
      />
      <View className="flex-row flex-wrap justify-end gap-1 px-3.5 pb-3.5">
        <Button
          variant="plain"
          className="min-h-11 px-3"
          label={t('permission.later')}
          onPress={dismissPermissionPrompt}
        />
        <Button
          className="min-h-11 px-4"
          label={t('permission.turnOn')}
          onPress={requestPermission}
        />
      </View>
    </Card>
  );
}
