import { hasSameVesselContent, vesselSchema } from '@quartermean/core';
import { create as createAxios, isCancel } from 'axios';
import { VesselApiError } from './vesselApiError.js';
import {
  createSharedVesselSchema,
  errorSchema,
  healthSchema,
  recognitionSchema,
  revisionListSchema,
} from './vesselApiSchemas.js';

const REQUEST_TIMEOUT_MS = 15_000;

const isSuccess = (status) => status >= 200 && status < 300;

/** Only our server's 404 for an unpublished vessel names the `imo` field. */
function isVesselAbsent({ status, data }) {
  return status === 404 && errorSchema.safeParse(data).data?.field === 'imo';
}

function createResponseError({ status, data }) {
  const body = errorSchema.safeParse(data).data;
  if (!body) return new VesselApiError('unavailable', `Unexpected HTTP ${status} response`);
  // A 404 without a field is an unknown route: baseUrl is wrong, not the request.
  const isUnknownRoute = status === 404 && body.field === null;
  const isRejection = status >= 400 && status < 500 && status !== 429 && !isUnknownRoute;
  const kind = isRejection ? 'rejected' : 'unavailable';
  return new VesselApiError(kind, body.error, { field: body.field });
}

function parseBody({ status, data }, schema) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new VesselApiError('unavailable', `Invalid body in HTTP ${status} response`, {
    cause: result.error,
  });
}

function parseSuccessResponse(response, schema) {
  if (!isSuccess(response.status)) throw createResponseError(response);
  return parseBody(response, schema);
}

function getVesselPath(imo) {
  return `/vessels/${encodeURIComponent(imo)}`;
}

function buildRecognitionForm(image, { lbp, columnChoice }) {
  const form = new FormData();
  if (lbp != null) form.append('lbp', String(lbp));
  if (columnChoice != null) form.append('columnChoice', JSON.stringify(columnChoice));
  form.append('image', image);
  return form;
}

/**
 * Client of the shared vessel database and table recognition. Every failure is a VesselApiError.
 * With a null `baseUrl` every call is 'unavailable' and no request is sent.
 */
export function createVesselApi({ baseUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const client = createAxios({
    baseURL: baseUrl,
    timeout: timeoutMs,
    // Phones need XHR: the fetch adapter cannot upload a { uri, name, type } part. Node uses http.
    adapter: ['xhr', 'http'],
    validateStatus: () => true,
  });

  async function sendRequest(config) {
    if (!baseUrl) throw new VesselApiError('unavailable', 'No server address is set');
    try {
      return await client.request(config);
    } catch (error) {
      const kind = isCancel(error) ? 'cancelled' : 'unavailable';
      throw new VesselApiError(kind, error.message, { cause: error });
    }
  }

  /** Resolves to null if the vessel has never been published. */
  async function findVessel(imo, { signal } = {}) {
    const response = await sendRequest({ url: getVesselPath(imo), signal });
    if (isVesselAbsent(response)) return null;
    return parseSuccessResponse(response, createSharedVesselSchema(imo));
  }

  /**
   * Without `expectedRevision` an existing record is kept; with it, that revision is replaced.
   *
   * @returns {Promise<{ status: 'published' | 'conflict', vessel: object }>} the stored record
   */
  async function publishVessel(vessel, { expectedRevision } = {}) {
    const response = await sendRequest({
      method: 'put',
      url: getVesselPath(vessel.imo),
      params: expectedRevision == null ? {} : { replace: true, expectedRevision },
      data: vessel,
    });
    const schema = createSharedVesselSchema(vessel.imo);
    if (response.status !== 409) {
      return { status: 'published', vessel: parseSuccessResponse(response, schema) };
    }
    // A retry after a lost response conflicts with its own first attempt.
    const storedVessel = parseBody(response, schema);
    const sent = vesselSchema.safeParse(vessel);
    const isPublished = sent.success && hasSameVesselContent(sent.data, storedVessel);
    return { status: isPublished ? 'published' : 'conflict', vessel: storedVessel };
  }

  /** Resolves to summaries, newest first; empty if the vessel has never been published. */
  async function listRevisions(imo) {
    const response = await sendRequest({ url: `${getVesselPath(imo)}/revisions` });
    if (isVesselAbsent(response)) return [];
    return parseSuccessResponse(response, revisionListSchema).revisions;
  }

  async function getRevision(imo, revision) {
    const response = await sendRequest({ url: `${getVesselPath(imo)}/revisions/${revision}` });
    const schema = createSharedVesselSchema(imo).refine(
      (vessel) => vessel.revision === revision,
      `revision must be ${revision}`,
    );
    return parseSuccessResponse(response, schema);
  }

  /** Resolves only if the server can reach the vessel database. */
  async function checkHealth() {
    parseSuccessResponse(await sendRequest({ url: '/health' }), healthSchema);
  }

  /**
   * `image` is a Blob in the browser and `{ uri, name, type }` on a phone. `onUploadProgress`
   * receives a fraction from 0 to 1.
   */
  async function recogniseTable(image, { lbp, columnChoice, signal, onUploadProgress } = {}) {
    const response = await sendRequest({
      method: 'post',
      url: '/tables/recognise',
      data: buildRecognitionForm(image, { lbp, columnChoice }),
      signal,
      onUploadProgress: ({ progress = 0 }) => onUploadProgress?.(progress),
    });
    return parseSuccessResponse(response, recognitionSchema);
  }

  return { findVessel, publishVessel, listRevisions, getRevision, checkHealth, recogniseTable };
}
