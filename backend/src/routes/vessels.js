import express from 'express';
import { HttpError } from '../HttpError.js';
import { MAX_VESSEL_BYTES } from '../limits.js';
import { parsePath, parsePublishQuery, parseVesselBody } from './vesselInput.js';

const STATUS_BY_OUTCOME = { created: 201, replaced: 200, unchanged: 200, conflict: 409 };

function createAbsentVesselError(imo) {
  return new HttpError(404, `No vessel is published under IMO number ${imo}`, { field: 'imo' });
}

export function createVesselsRouter({ vesselService, publishLimiter }) {
  const router = express.Router();
  const parseJson = express.json({ limit: MAX_VESSEL_BYTES });

  // Clients may store a response but must revalidate its ETag: any vessel can be replaced.
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-cache');
    next();
  });

  router.get('/:imo', async (request, response) => {
    const { imo } = parsePath(request);
    const vesselJson = await vesselService.findVesselJson({ imo });
    if (vesselJson === null) throw createAbsentVesselError(imo);
    response.type('json').send(vesselJson);
  });

  router.put('/:imo', publishLimiter, parseJson, async (request, response) => {
    const { imo } = parsePath(request);
    const options = parsePublishQuery(request);
    const vessel = parseVesselBody(request, imo);
    const { outcome, vesselJson } = await vesselService.publishVessel(vessel, options);
    response.status(STATUS_BY_OUTCOME[outcome]).type('json').send(vesselJson);
  });

  router.get('/:imo/revisions', async (request, response) => {
    const { imo } = parsePath(request);
    const revisions = await vesselService.listRevisions(imo);
    if (revisions.length === 0) throw createAbsentVesselError(imo);
    response.json({ revisions });
  });

  router.get('/:imo/revisions/:revision', async (request, response) => {
    const { imo, revision } = parsePath(request);
    const vesselJson = await vesselService.findVesselJson({ imo, revision });
    if (vesselJson === null) {
      throw new HttpError(404, `Vessel ${imo} has no revision ${revision}`, { field: 'revision' });
    }
    response.type('json').send(vesselJson);
  });

  return router;
}
