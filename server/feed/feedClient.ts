import { Agent, request } from 'undici';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

export interface FeedClient {
  /** Appends `path` to the feed's base URL. */
  resolvePath(path: string): URL;
  /** Retries once. It follows no redirect, and refuses a URL outside the feed's origin. */
  fetchBody(url: URL): Promise<Buffer>;
  close(): Promise<void>;
}

export function createFeedClient(weatherFeedUrl: string, timeoutMs: number): FeedClient {
  const { origin, pathname: basePath } = new URL(weatherFeedUrl);
  const dispatcher = new Agent({ maxResponseSize: MAX_BODY_BYTES });

  async function requestBody(url: URL): Promise<Buffer> {
    const { statusCode, body } = await request(url, { dispatcher, signal: AbortSignal.timeout(timeoutMs) });
    if (statusCode !== 200) {
      await body.dump();
      throw new Error(`GET ${url.pathname} returned status ${statusCode}`);
    }
    return Buffer.from(await body.arrayBuffer());
  }

  return {
    resolvePath: (path) => new URL(basePath.replace(/\/+$/, '') + path, origin),
    async fetchBody(url) {
      if (url.origin !== origin) {
        throw new Error(`Expected a URL on the feed's origin ${origin}, received one on ${url.origin}`);
      }
      return requestBody(url).catch(() => requestBody(url));
    },
    close: () => dispatcher.destroy(),
  };
}
