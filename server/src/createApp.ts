import express, { type Express } from 'express';
import helmet from 'helmet';

import type { HttpSettings } from './config.js';
import type { ServerContext } from './context.js';
import { createAccessControl } from './createAccessControl.js';
import { createApiDocsRouter } from './http/apiDocsRoutes.js';
import { createContractValidator } from './http/createContractValidator.js';
import { createErrorHandler } from './http/createErrorHandler.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { disableCaching } from './http/disableCaching.js';
import { createHealthRouter } from './http/healthRoutes.js';
import { createUploadParser } from './http/uploads.js';
import { createAuditRouter } from './modules/audit/auditRoutes.js';
import { createAuthRouter } from './modules/auth/authRoutes.js';
import { createClientRouter } from './modules/clients/clientRoutes.js';
import { createDashboardRouter } from './modules/dashboard/dashboardRoutes.js';
import { createDocumentRouter } from './modules/documents/documentRoutes.js';
import { createImportRouter } from './modules/imports/importRoutes.js';
import { createPaymentRouter } from './modules/payments/paymentRoutes.js';
import { createPerformanceRouter } from './modules/performance/performanceRoutes.js';
import { createPortfolioRouter } from './modules/portfolios/portfolioRoutes.js';

const MAX_JSON_BODY_SIZE = '32kb';

interface AppSettings extends HttpSettings {
  shouldValidateResponses?: boolean;
}

export function createApp(context: ServerContext, settings: AppSettings): Express {
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger), helmet(), disableCaching);
  app.use(createHealthRouter(context));
  app.use('/docs', createApiDocsRouter());

  // A request body is read only after the caller has been authorised.
  app.use(createAccessControl(context));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }), createUploadParser(context.logger));
  app.use(createContractValidator(settings.shouldValidateResponses ?? false));

  app.use(createDashboardRouter(context));
  app.use(createPortfolioRouter(context));
  app.use(createPerformanceRouter(context));
  app.use(createPaymentRouter(context));
  app.use(createDocumentRouter(context));
  app.use(createAuthRouter(context, settings.authRateLimitPerMinute));
  app.use(createClientRouter(context));
  app.use(createImportRouter(context));
  app.use(createAuditRouter(context));

  app.use(createErrorHandler(context.logger));
  return app;
}
