import { unescape } from 'node:querystring';
import { ImportError } from '../import-error.js';
import { LIMITS } from '../limits.js';
import { readStream } from './read-stream.js';
import { resolveLink } from './source-url.js';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MISSING_STATUSES = [404, 410];

function sendRequest(url, cachedResponse, signal) {
  // With a conditional header, fetch would add "no-cache", which makes some servers ignore it.
  const headers = { 'Cache-Control': 'max-age=0', ...cachedResponse?.conditionalHeaders };
  if (url.username || url.password) {
    const credentials = `${unescape(url.username)}:${unescape(url.password)}`;
    headers.Authorization = `Basic ${Buffer.from(credentials).toString('base64')}`;
  }
  return fetch(url.origin + url.pathname + url.search, { headers, signal, redirect: 'manual' });
}

function getConditionalHeaders(headers) {
  if (headers.has('ETag')) return { 'If-None-Match': headers.get('ETag') };
  const lastModified = headers.get('Last-Modified');
  // A file written in the second of the response can change again under the same timestamp.
  if (!lastModified || lastModified === headers.get('Date')) return {};
  return { 'If-Modified-Since': lastModified };
}

function storeResponse(responseCache, url, cachedResponse) {
  responseCache.delete(url.href);
  responseCache.set(url.href, cachedResponse);
  // Placeholders produce new addresses every day, so the oldest entry is evicted.
  if (responseCache.size > LIMITS.fileCount)
    responseCache.delete(responseCache.keys().next().value);
}

async function followRedirects(startUrl, responseCache, signal) {
  let url = startUrl;
  for (let redirectCount = 0; redirectCount <= LIMITS.redirectCount; redirectCount += 1) {
    const cachedResponse = responseCache.get(url.href);
    const response = await sendRequest(url, cachedResponse, signal);
    if (response.status === 200) {
      const bytes = await readStream(response.body);
      const conditionalHeaders = getConditionalHeaders(response.headers);
      storeResponse(responseCache, url, { bytes, conditionalHeaders });
      return { url, bytes };
    }

    await response.body?.cancel();
    if (response.status === 304 && cachedResponse) return { url, bytes: cachedResponse.bytes };
    if (MISSING_STATUSES.includes(response.status)) return null;
    if (!REDIRECT_STATUSES.includes(response.status)) {
      throw new ImportError(`the server answered with HTTP status ${response.status}`);
    }
    url = resolveLink(response.headers.get('Location') ?? '', url, url);
    if (!url) {
      throw new ImportError('the server redirects to another origin; use the final address');
    }
  }
  throw new ImportError(`the server redirects more than ${LIMITS.redirectCount} times`);
}

/** Returns `{ url, bytes }` with the URL after redirects, or null when the server has no such file. */
export async function downloadFile(url, responseCache) {
  const signal = AbortSignal.timeout(LIMITS.requestTimeoutMs);
  try {
    return await followRedirects(url, responseCache, signal);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    if (signal.aborted) {
      throw new ImportError(`the request timed out after ${LIMITS.requestTimeoutMs / 1000} s`);
    }
    const reason = error.cause?.code ?? error.cause?.message ?? error.message;
    throw new ImportError(`the request failed (${reason})`);
  }
}
