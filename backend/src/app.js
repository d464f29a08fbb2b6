import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRateLimiter } from './middleware/rateLimiter.js';
import { createHealthRouter } from './routes/health.js';
import { createTablesRouter } from './routes/tables.js';
import { createVesselsRouter } from './routes/vessels.js';
import { createVesselService } from './services/vesselService.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

export function createApp({ settings, database, recogniser, logger }) {
  const { corsOrigins, trustedProxyCount, requestsPerMinute } = settings;
  const vesselService = createVesselService({ database });
  const vesselsLimiter = createRateLimiter(requestsPerMinute.vessels);
  const publishLimiter = createRateLimiter(requestsPerMinute.publish);
  const recognitionLimiter = createRateLimiter(requestsPerMinute.recognition);

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.use(helmet());
  app.use(
    cors({
      origin: corsOrigins,
      methods: ['GET', 'PUT', 'POST'],
      exposedHeaders: ['ETag', 'Retry-After'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    }),
  );
  app.use(compression());

  app.use('/health', vesselsLimiter, createHealthRouter({ vesselService }));
  app.use('/vessels', vesselsLimiter, createVesselsRouter({ vesselService, publishLimiter }));
  app.use('/tables', recognitionLimiter, createTablesRouter({ recogniser }));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
