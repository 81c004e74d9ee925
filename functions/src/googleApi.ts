const REQUEST_TIMEOUT_MS = 10_000;

export interface GoogleApi {
  origin: string;
  getAccessToken(): Promise<string | null | undefined>;
}

/** Sends a POST with `body` as JSON, or a GET without it. */
export async function fetchGoogleApi(
  api: GoogleApi,
  path: string,
  body?: object,
): Promise<Response> {
  return fetch(api.origin + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${await api.getAccessToken()}`,
      'content-type': 'application/json',
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}
