/** Returns the origin of the school's server, which also serves the website. */
export function getServerUrl() {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
  }
  return serverUrl.replace(/\/$/, '');
}

export const getWebsiteUrl = getServerUrl;
