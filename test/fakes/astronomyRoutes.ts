import { computeAstroDay } from '../../server/astronomy/computeAstroDay';
import { computeAstroEvents } from '../../server/astronomy/computeAstroEvents';
import { computeAstroMonth } from '../../server/astronomy/computeAstroMonth';
import { computeAstroYear } from '../../server/astronomy/computeAstroYear';

/** Every launch requests the same dates, so each body is computed once a test file. */
function createRoute(parameterName: string, computeBody: (value: string) => object) {
  const bodies = new Map<string, object>();
  return (request: Request) => {
    const value = new URL(request.url).searchParams.get(parameterName) ?? '';
    if (!bodies.has(value)) {
      bodies.set(value, computeBody(value));
    }
    return bodies.get(value);
  };
}

/** Routes for `FakeApi` that answer with the server's own calculations. */
export const ASTRONOMY_ROUTES = {
  '/v1/astro': createRoute('date', computeAstroDay),
  '/v1/astro/month': createRoute('month', computeAstroMonth),
  '/v1/astro/events': createRoute('date', computeAstroEvents),
  '/v1/astro/year': createRoute('year', (year) => computeAstroYear(Number(year))),
};
