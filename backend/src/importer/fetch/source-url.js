import path from 'node:path';
import { unescape } from 'node:querystring';
import { pathToFileURL } from 'node:url';
import { ImportError } from '../import-error.js';
import { cleanText } from '../normalize/text.js';

/** Converts an http(s) address or a file path to a URL. */
export function parseSource(source) {
  if (!/^[a-z][a-z\d+.-]+:\/\//i.test(source)) return pathToFileURL(path.resolve(source));
  // The message omits the source: credentials cannot be removed from a URL that does not parse.
  if (!/^https?:/i.test(source) || !URL.canParse(source)) {
    throw new ImportError(
      'a source is neither a file path nor a valid http(s) URL; ' +
        'percent-encode characters such as # / ? in its credentials',
    );
  }
  return new URL(source);
}

/** Names a URL without its credentials and its query, which may hold an access token. */
export function describeUrl(url) {
  if (url.protocol !== 'file:') return url.origin + url.pathname;
  return cleanText(unescape(url.pathname));
}

function isInScope(url, baseUrl) {
  if (baseUrl.protocol === 'file:') return url.href.startsWith(new URL('.', baseUrl).href);
  // An upgrade from http to https on the same host stays in scope.
  return url.host === baseUrl.host && [baseUrl.protocol, 'https:'].includes(url.protocol);
}

/**
 * Resolves `href` against `pageUrl`. Returns null when the target is invalid or lies outside the
 * origin of `sourceUrl`, or for a file outside its directory.
 */
export function resolveLink(href, pageUrl, sourceUrl) {
  if (!URL.canParse(href, pageUrl)) return null;
  const url = new URL(href, pageUrl);
  if (!isInScope(url, sourceUrl)) return null;
  url.hash = '';
  url.username = sourceUrl.username;
  url.password = sourceUrl.password;
  return url;
}
