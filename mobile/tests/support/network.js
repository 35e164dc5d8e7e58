// The connection between app and fake server. It knows which requests are in flight, so that tests
// wait for them instead of for time to pass, and it injects faults.
export const fetchOverLoopback = globalThis.fetch;
const requestsInFlight = new Set();
const faultsByPath = new Map();

export const ALL_PATHS = '*';
export const network = { isOnline: true, requestLog: [] };

async function sendRequest(request) {
  const responsePromise = fetchOverLoopback(request).then(async (response) => {
    await response.clone().arrayBuffer();
    return response;
  });
  requestsInFlight.add(responsePromise);
  try {
    return await responsePromise;
  } finally {
    requestsInFlight.delete(responsePromise);
  }
}

async function fetchWithFaults(input, options) {
  const request = new Request(input, options);
  const path = request.url.match(/\/api([^?]*)/)[1];
  network.requestLog.push(`${request.method} ${path}`);
  if (!network.isOnline) throw new TypeError('Network request failed');
  const respond = faultsByPath.get(path) ?? faultsByPath.get(ALL_PATHS) ?? sendRequest;
  return respond(request);
}

export function resetNetwork() {
  globalThis.fetch = fetchWithFaults;
  Object.assign(network, { isOnline: true, requestLog: [] });
  removeFaults();
}

export function removeFaults() {
  faultsByPath.clear();
}

/** Answers requests for `path`, such as "/menu", in place of the server. A string `body` is HTML. */
export function replaceResponses(path, { status, headers, body }) {
  const isHtml = typeof body === 'string';
  const contentType = isHtml ? 'text/html' : 'application/json';
  const options = { status, headers: { 'Content-Type': contentType, ...headers } };
  faultsByPath.set(path, () => new Response(isHtml ? body : JSON.stringify(body), options));
}

export function failRequests(path) {
  replaceResponses(path, { status: 500, body: { code: 'internal_error', message: 'Failure.' } });
}

/** The server answers at once, but the app receives the responses only when the result is called. */
export function holdResponses(path) {
  let releaseResponses;
  const releasePromise = new Promise((resolve) => (releaseResponses = resolve));
  faultsByPath.set(path, async (request) => {
    const abortPromise = new Promise((_, reject) => {
      request.signal.addEventListener('abort', () => reject(request.signal.reason));
    });
    const [response] = await Promise.race([
      Promise.all([sendRequest(request), releasePromise]),
      abortPromise,
    ]);
    return response;
  });
  return () => {
    faultsByPath.delete(path);
    releaseResponses();
  };
}

/** Resolves when no request is in flight and the app has processed every response. */
export async function waitForIdleNetwork() {
  do {
    await Promise.allSettled(requestsInFlight);
    await new Promise(setImmediate);
  } while (requestsInFlight.size > 0);
}
