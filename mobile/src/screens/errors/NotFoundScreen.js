import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { useTranslation } from '../../hooks/use-translation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame pageTitle={t('errors.notFoundTitle')}>
      <EmptyState
        icon="compass"
        hue="slate"
        title={t('errors.notFoundTitle')}
        hint={t('errors.notFoundHint')}
      >
        <Button label={t('common.openStart')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenFrame>
  );
}
