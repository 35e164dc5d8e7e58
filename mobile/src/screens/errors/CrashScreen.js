import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useApp } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';

export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const { crashReports } = useApp().services;

  useEffect(() => {
    crashReports.reportCrash(error);
  }, [crashReports, error]);

  return (
    <View role="main" className="flex-1 bg-background">
      <EmptyState
        icon="construct"
        hue="red"
        title={t('errors.crashTitle')}
        hint={t('errors.crashHint')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
