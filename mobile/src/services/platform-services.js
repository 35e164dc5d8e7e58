import AsyncStorage from '@react-native-async-storage/async-storage';
import { startCrashReports } from './crash-report.service';
import { createId } from './id.service';
import { getServerUrl, getWebsiteUrl } from './server-url';
import { tokenStorage } from './token-storage.service';

/** Returns every service but the PushService, which each entry point chooses. */
export function createPlatformServices() {
  return {
    serverUrl: getServerUrl(),
    websiteUrl: getWebsiteUrl(),
    storage: AsyncStorage,
    tokenStorage,
    createId,
    crashReports: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
