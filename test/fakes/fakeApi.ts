import type { Subscription } from '../../core/alerts/subscription';
import type { RainState } from '../../core/bookmarks/bookmark';
import { HOUR_MS } from '../../core/time/durations';
import { addDays, formatTimestamp } from '../../core/time/singaporeTime';
import {
  createDailyForecast,
  createHourlyForecast,
  createNowcastArea,
  createRadarFrames,
  createReading,
  createRegions,
  NOON_MS,
} from '../factories/weather';
import { ASTRONOMY_ROUTES } from './astronomyRoutes';

export const FAKE_API_URL = 'https://api.raintree.test';

/** A JSON body, or a function that returns a JSON body or a `Response`. */
type Route = object | ((request: Request) => unknown);

function createWeatherRoutes(): Record<string, Route> {
  return {
    '/v1/radar': createRadarFrames(6),
    '/v1/radar/images': () => new Response(new Uint8Array([1, 2, 3])),
    '/v1/layers/temperature': [createReading({ layer: 'temperature', value: 29.4, unit: '°C' })],
    '/v1/layers/humidity': [createReading({ layer: 'humidity', value: 78, unit: '%' })],
    '/v1/layers/rainfall': [createReading()],
    '/v1/layers/wind': [createReading({ layer: 'wind', value: 12, unit: 'km/h', windDirectionDegrees: 45 })],
    '/v1/layers/visibility': [createReading({ layer: 'visibility', value: 9.999, unit: 'km' })],
    '/v1/regions': createRegions(),
    '/v1/uv': { value: 7, timestamp: formatTimestamp(NOON_MS) },
    '/v1/hotspots': { date: '2027-01-17', region: 'Sumatra', count: 34 },
    '/v1/nowcast': [createNowcastArea()],
    '/v1/forecast/hourly': Array.from({ length: 72 }, (_, hour) =>
      createHourlyForecast(NOON_MS + hour * HOUR_MS),
    ),
    '/v1/forecast/daily': Array.from({ length: 7 }, (_, day) =>
      createDailyForecast({ date: addDays('2027-01-18', day) }),
    ),
  };
}

/** An in-memory API with weather that is current at NOON_MS. A route also answers the paths one segment below it. */
export class FakeApi {
  isReachable = true;
  /** Each request, as "GET /v1/radar". */
  requests: string[] = [];
  subscription: Subscription | undefined;
  rainState: RainState = 'dry';
  routes: Record<string, Route | undefined> = {
    ...createWeatherRoutes(),
    ...ASTRONOMY_ROUTES,
    '/v1/subscription': (request: Request) => this.handleSubscriptionRequest(request),
  };

  fetch = async (input: RequestInfo, init?: RequestInit): Promise<Response> => {
    const request = typeof input === 'string' ? new Request(input, init) : input;
    const { pathname, search } = new URL(request.url);
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    this.requests.push(`${request.method} ${pathname}${search}`);
    const route = this.routes[pathname] ?? this.routes[pathname.replace(/\/[^/]+$/, '')];
    const result = typeof route === 'function' ? await route(request) : route;
    if (result instanceof Response) {
      return result;
    }
    return result === undefined ? new Response('{}', { status: 404 }) : new Response(JSON.stringify(result));
  };

  /** Makes `path` answer with `status`. Returns a function that restores it. */
  failRoute(path: string, status = 503): () => void {
    const originalRoute = this.routes[path];
    this.routes[path] = () => new Response('{}', { status });
    return () => (this.routes[path] = originalRoute);
  }

  /** Holds the responses of `path` until the returned function is called or the request is aborted. */
  holdRoute(path: string): () => void {
    const originalRoute = this.routes[path];
    const resolvers: (() => void)[] = [];
    this.routes[path] = async (request: Request) => {
      await new Promise<void>((resolve, reject) => {
        resolvers.push(resolve);
        request.signal.addEventListener('abort', () => reject(request.signal.reason));
      });
      return typeof originalRoute === 'function' ? originalRoute(request) : originalRoute;
    };
    return () => {
      this.routes[path] = originalRoute;
      resolvers.forEach((resolve) => resolve());
    };
  }

  countRequests(prefix: string): number {
    return this.requests.filter((request) => request.startsWith(prefix)).length;
  }

  private async handleSubscriptionRequest(request: Request) {
    if (request.method === 'DELETE') {
      this.subscription = undefined;
      return new Response(null, { status: 204 });
    }
    if (request.method === 'PUT') {
      this.subscription = await request.json();
    }
    return (
      this.subscription && {
        bookmarks: this.subscription.bookmarks.map(({ id }) => ({ id, rainState: this.rainState })),
      }
    );
  }
}
