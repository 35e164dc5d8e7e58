import { useState } from 'react';
import { useSession } from '../hooks/use-app';
import { useTranslation } from '../hooks/use-translation';
import { Button } from './Button';
import { Confirmation } from './Confirmation';
import { HeaderButton } from './HeaderButton';
import { Sheet } from './Sheet';

export function SignOutButton({ isCompact = false }) {
  const { t } = useTranslation();
  const signOut = useSession((state) => state.signOut);
  const [isAsking, setIsAsking] = useState(false);
  const buttonProps = {
    icon: 'log-out-outline',
    label: t('signOut.action'),
    onPress: () => setIsAsking(true),
  };
  const closeSheet = () => setIsAsking(false);

  return (
    <>
      {isCompact ? (
        <HeaderButton {...buttonProps} />
      ) : (
        <Button
          variant="danger"
          className="mt-1 rounded-2xl border border-border bg-surface"
          {...buttonProps}
        />
      )}
      <Sheet isOpen={isAsking} title={t('signOut.title')} onClose={closeSheet}>
        <Confirmation
          message={t('signOut.message')}
          confirmLabel={t('signOut.confirm')}
          onConfirm={signOut}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}
