import { Router } from 'express';

export function createHealthRouter({ vesselService }) {
  const router = Router();

  // Always 200: a load balancer must keep routing recognition while the database is down.
  router.get('/', async (_request, response) => {
    const health = (await vesselService.isAvailable())
      ? { status: 'ok', database: 'ok' }
      : { status: 'degraded', database: 'unavailable' };
    response.set('Cache-Control', 'no-store').json(health);
  });

  return router;
}
