import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Resolves to "shared", also when the user dismisses it. */
export async function shareLink(url) {
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return 'shared';
}
