import helmet from 'helmet';

/** Omits upgrade-insecure-requests, which would break the website over plain HTTP. */
export function createSecurityHeaders({ sentryDsn }) {
  const crashReportOrigins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"], // react-native-web inserts style elements.
        imgSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", ...crashReportOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}
