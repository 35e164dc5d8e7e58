// Chromium logs every failed request. These failures are part of normal use.
const EXPECTED_FAILURE_PATTERNS = [
  /status of 401 .*\/api\//,
  /ERR_INTERNET_DISCONNECTED .*\/(api\/|favicon\.ico)/,
];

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
    const text = `${message.text()} (${message.location().url})`;
    if (!EXPECTED_FAILURE_PATTERNS.some((pattern) => pattern.test(text))) errors.push(text);
  });
  return errors;
}
