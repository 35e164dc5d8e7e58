import { getRouteOfUrl } from '../src/domain/share-path';

export function redirectSystemPath({ path }) {
  return getRouteOfUrl(path);
}
