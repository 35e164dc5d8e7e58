import { Stack } from 'expo-router';
import { useAccountSync } from '../../hooks/use-account-sync';
import { AccountContext, useSession } from '../../hooks/use-app';

function AccountSync({ account }) {
  useAccountSync(account);
  return null;
}

export function AccountLayout() {
  const account = useSession((state) => state.account);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <AccountSync account={account} />
      <Stack screenOptions={{ headerShown: false }} />
    </AccountContext>
  );
}
