/** Resolves to `{ status, headers, body }`, with the body parsed as JSON. */
export async function fetchJson(url, options) {
  const response = await fetch(url, options);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Sends `body`, a string or Buffer, unchanged. */
export function putRawBody(url, body, headers = {}) {
  return fetchJson(url, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

export function putVessel(serverUrl, vessel, query = '') {
  return putRawBody(`${serverUrl}/vessels/${vessel.imo}${query}`, JSON.stringify(vessel));
}

export function getVessel(serverUrl, imo) {
  return fetchJson(`${serverUrl}/vessels/${imo}`);
}

export async function getRevisionNumbers(serverUrl, imo) {
  const { body } = await fetchJson(`${serverUrl}/vessels/${imo}/revisions`);
  return body.revisions.map(({ revision }) => revision);
}

export function postImage(serverUrl, image = new Blob(['image'])) {
  const form = new FormData();
  form.append('image', image);
  return fetchJson(`${serverUrl}/tables/recognise`, { method: 'POST', body: form });
}
