import path from 'node:path';
import cors from 'cors';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { createAuthenticate } from '../middleware/authenticate.js';
import { rejectUnknownRoute } from '../middleware/error-handler.js';
import { addAuthRoutes } from './auth.routes.js';
import { addHealthRoutes } from './health.routes.js';
import { addMenuRoutes } from './menu.routes.js';
import { addPlanRoutes } from './plan.routes.js';
import { addSchoolRoutes } from './school.routes.js';
import { addUserRoutes } from './user.routes.js';

const API_DEFINITION_PATH = path.resolve(import.meta.dirname, '../../openapi.yaml');

/** Browsers on shared school computers must not keep a signed-in user's responses. */
function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApiRouter({ corsOrigins, ...services }) {
  const router = express.Router();
  if (corsOrigins.length > 0) {
    const exposedHeaders = ['ETag', 'Plan-Imported-At', 'Retry-After'];
    router.use(cors({ origin: corsOrigins, exposedHeaders, maxAge: 600 }));
  }
  router.use(disableCaching, express.json({ limit: '16kb' }));
  router.use(
    OpenApiValidator.middleware({
      apiSpec: API_DEFINITION_PATH,
      fileUploader: false,
      ajvFormats: { mode: 'full' }, // The default accepts February 30.
    }),
  );

  const context = { ...services, authenticate: createAuthenticate(services.database) };
  addPlanRoutes(router, context);
  addAuthRoutes(router, context);
  addUserRoutes(router, context);
  addSchoolRoutes(router, context);
  addMenuRoutes(router, context);
  addHealthRoutes(router, context);
  return router.use(rejectUnknownRoute);
}
