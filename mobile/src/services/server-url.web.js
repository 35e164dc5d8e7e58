export function getWebsiteUrl() {
  return window.location.origin;
}

/** The server that delivers the website is also its API, unless EXPO_PUBLIC_API_URL names another. */
export function getServerUrl() {
  return process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || getWebsiteUrl();
}
