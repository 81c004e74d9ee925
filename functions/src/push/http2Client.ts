import {
  connect,
  type ClientHttp2Session,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text } from 'node:stream/consumers';

const REQUEST_TIMEOUT_MS = 5_000;

export interface Http2Response {
  status: number;
  body: string;
}

/** Destroys `session` after a failure, so that no later request uses it. */
async function sendOnSession(
  session: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  requestBody: string,
): Promise<Http2Response> {
  try {
    let status: number | undefined;
    const stream = session
      .request(headers, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
      .on('response', responseHeaders => {
        status = responseHeaders[':status'];
      })
      .end(requestBody);
    const body = await text(stream);
    if (status === undefined) {
      throw new Error('the HTTP/2 stream closed without a response');
    }
    return { status, body };
  } catch (error) {
    session.destroy();
    throw error;
  }
}

/** Sends requests over one long-lived session, as APNs expects of a provider. */
export class Http2Client {
  private readonly origin: string;
  private session: ClientHttp2Session | undefined;

  constructor(origin: string) {
    this.origin = origin;
  }

  /** Retries once, because an idle session can die unnoticed. The request must be idempotent. */
  sendRequest(
    headers: OutgoingHttpHeaders,
    body: string,
  ): Promise<Http2Response> {
    const sendAttempt = () => sendOnSession(this.getSession(), headers, body);
    return sendAttempt().catch(sendAttempt);
  }

  private getSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      // A session error also fails its streams, which report it.
      this.session = connect(this.origin).on('error', () => {});
    }
    return this.session;
  }
}
