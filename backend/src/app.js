import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { createErrorHandler, rejectUnknownRoute } from './middleware/error-handler.js';
import { createSecurityHeaders } from './middleware/security-headers.js';
import { createApiRouter } from './routes/api.routes.js';
import { createWebsiteRouter } from './routes/website.routes.js';
import { createPlanService } from './services/plan.service.js';
import { createSignInService } from './services/sign-in.service.js';

export async function createApp({ database, pushService, settings, logger }) {
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.use(createSecurityHeaders(settings));
  app.use(
    '/api',
    createApiRouter({
      corsOrigins: settings.corsOrigins,
      database,
      pushService,
      planService: createPlanService(database),
      signInService: await createSignInService(database),
    }),
  );

  if (existsSync(path.join(settings.websiteDirectory, 'index.html'))) {
    app.use(createWebsiteRouter(settings.websiteDirectory));
  } else {
    logger.info(`No website in ${settings.websiteDirectory}; serving the API only`);
  }
  return app.use(rejectUnknownRoute, createErrorHandler(logger));
}
