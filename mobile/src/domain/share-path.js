export function getSharePath(fragment) {
  return `/share#${fragment}`;
}

/** Returns where sign-in and class setup lead: to the shared timetable that waits, if there is one. */
export function getStartPath(pendingShareFragment) {
  return pendingShareFragment ? getSharePath(pendingShareFragment) : '/substitutions';
}

/** Returns the route of an incoming URL. The router itself drops the fragment of an app link. */
export function getRouteOfUrl(url) {
  const fragment = url.match(/\/share\/?#(.*)$/)?.[1];
  return fragment === undefined ? url : getSharePath(fragment);
}
