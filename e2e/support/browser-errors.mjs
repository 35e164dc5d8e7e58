// Chromium logs every failed request. These two failures of an API call are part of normal use.
const EXPECTED_API_FAILURE_PATTERN = /status of 401|ERR_INTERNET_DISCONNECTED/;

function reportPolicyViolations() {
  document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
    console.error(`The content security policy's ${effectiveDirective} blocked ${blockedURI}`),
  );
}

/** Returns an array that collects the exceptions, console errors and CSP violations of `context`. */
export async function recordBrowserErrors(context) {
  const errors = [];
  await context.addInitScript(reportPolicyViolations);
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const { url } = message.location();
    if (url.includes('/api/') && EXPECTED_API_FAILURE_PATTERN.test(message.text())) return;
    errors.push(`${message.text()} (${url})`);
  });
  return errors;
}
