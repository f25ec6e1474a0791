import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

function hasJsonBody({ status, headers }: Response): boolean {
  return status !== 204 && Boolean(headers.get('Content-Type')?.includes('application/json'));
}

/** The timeout covers the body as well as the headers, so the body is read here. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    // On Android, `text` resolves to a truncated body after a lost connection or an abort.
    if (hasJsonBody(response)) JSON.parse(body);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw controller.signal.aborted
      ? new ApiError(0, {
          code: 'timeout',
          message: `${request.method} ${request.url} exceeded timeoutMs=${REQUEST_TIMEOUT_MS}`,
        })
      : new ApiError(0, {
          code: 'network',
          message: `${request.method} ${request.url} failed: ${String(error)}`,
        });
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

/**
 * Resolves to the server's response, whatever its status. Rejects with a connection error if there
 * is none, or if a proxy or captive portal responded instead.
 */
export async function sendRequest(request: Request): Promise<Response> {
  const response = await fetchWithTimeout(request);
  const contentType = response.headers.get('Content-Type');
  const isFromServer = contentType ? contentType.includes('application/json') : response.ok;
  if (!isFromServer) {
    throw new ApiError(0, {
      code: 'unexpectedResponse',
      message: `${request.method} ${request.url} returned status=${response.status}, contentType=${contentType}`,
    });
  }
  return response;
}
