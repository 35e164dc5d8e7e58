import { Redirect } from 'expo-router';
import { getStartPath } from '../../domain/share-path';
import { useSession } from '../../hooks/use-app';

export function StartRedirect() {
  const account = useSession((state) => state.account);
  const shareFragment = useSession((state) => state.pendingShareFragment);
  if (!account) return <Redirect href="/sign-in" />;
  if (!account.profile.getState().isSetUp) return <Redirect href="/class-setup" />;
  return <Redirect href={getStartPath(shareFragment)} />;
}
