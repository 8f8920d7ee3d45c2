import type {PhotoUploader, UploadRequest} from '../../src/lib/platform/types';
import type {FakeDevice} from './FakeDevice';

export interface FakeRequest {
  /** The method and path, such as `GET /projects/123`. */
  route: string;
  /** The values of the handler's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  token: string | null;
}

/** Returns a JSON body or a `Response`. Throwing simulates a request without a response. */
export type FakeHandler = (request: FakeRequest) => unknown;

export const buildErrorResponse = (
  status: number,
  code = 'error',
  headers: Record<string, string> = {},
): Response =>
  new Response(JSON.stringify({error: {code, message: code, fields: {}}}), {
    status,
    headers,
  });

const matchRoute = (
  routePattern: string,
  route: string,
): RegExpMatchArray | null =>
  route.match(`^${routePattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

/** Answers the app's requests from handlers that a test registers. A route without one gets a 503. */
export class FakeServer implements PhotoUploader {
  readonly requests: FakeRequest[] = [];
  private readonly handlers: [string, FakeHandler][] = [];

  constructor(private readonly device: FakeDevice) {}

  /** `routePattern` is, for example, `GET /projects/:projectId`. A later handler takes precedence. */
  setHandler(routePattern: string, handler: FakeHandler): void {
    this.handlers.unshift([routePattern, handler]);
  }

  listRequests(routePattern: string): FakeRequest[] {
    return this.requests.filter(({route}) => matchRoute(routePattern, route));
  }

  async handleRequest(httpRequest: Request): Promise<Response> {
    if (!this.device.isOnline) {
      throw new TypeError('FakeDevice.isOnline is false');
    }

    const url = new URL(httpRequest.url);
    const route = `${httpRequest.method} ${url.pathname}`;
    const [routePattern, handler] = this.handlers.find(([pattern]) =>
      matchRoute(pattern, route),
    ) ?? [route, () => buildErrorResponse(503)];
    const request: FakeRequest = {
      route,
      params: {...matchRoute(routePattern, route)?.groups},
      query: Object.fromEntries(url.searchParams),
      body: JSON.parse((await httpRequest.text()) || 'null'),
      token:
        httpRequest.headers.get('Authorization')?.replace('Bearer ', '') ??
        null,
    };
    this.requests.push(request);

    const result = await handler(request);
    return result instanceof Response
      ? result
      : new Response(JSON.stringify(result ?? null), {
          status: httpRequest.method === 'POST' ? 201 : 200,
        });
  }

  /** Reaches the `POST /photos` handler with the body `{clientId, fileUri}`. */
  async uploadFile({
    url,
    headers,
    clientId,
    fileUri,
  }: UploadRequest): Promise<number> {
    const body = JSON.stringify({clientId, fileUri});
    return (
      await this.handleRequest(
        new Request(url, {method: 'POST', headers, body}),
      )
    ).status;
  }
}
