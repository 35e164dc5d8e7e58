function scrubException({ type, mechanism, stacktrace }) {
  const frames = stacktrace?.frames?.map((frame) => ({
    // On the website a frame can name the page, whose fragment may hold a shared timetable.
    filename: frame.filename?.replace(/[?#].*/, ''),
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** Keeps only what locates a fault in the code. Error messages go too: they can quote user input. */
function scrubEvent(event) {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  return {
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: event.contexts?.os },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

async function loadSentry(dsn) {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
  return Sentry;
}

/** Starts reporting unhandled errors. Without `dsn`, Sentry is not even loaded. */
export function startCrashReports(dsn) {
  // The app carries on when Sentry cannot be loaded.
  const sentryPromise = dsn ? loadSentry(dsn).catch(() => null) : null;
  return {
    /** Reports an error that reached the error boundary. */
    async reportCrash(error) {
      (await sentryPromise)?.captureException(error);
    },
  };
}
