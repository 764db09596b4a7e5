import type { FastifyInstance } from 'fastify';
import type { Clock } from '../../core/time/clock';
import { SECOND_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { readProgress } from '../alerts/cycleProgressRepository';
import type { Database } from '../database/createDatabase';
import type { FeedSource } from '../feed/feedSource';
import type { WeatherSources } from '../feed/weatherFeed';

interface HealthRoutesOptions {
  database: Database;
  sources: WeatherSources;
  clock: Clock;
}

interface DatabaseHealth {
  database: 'up' | 'down';
  lastCompletedCycle: string | null;
}

interface SourceHealth {
  isAvailable: boolean;
  ageSeconds: number | null;
}

async function getDatabaseHealth(database: Database): Promise<DatabaseHealth> {
  try {
    const { lastCompletedCycleMs: cycleTimeMs } = await readProgress(database);
    return { database: 'up', lastCompletedCycle: cycleTimeMs === null ? null : formatTimestamp(cycleTimeMs) };
  } catch {
    return { database: 'down', lastCompletedCycle: null };
  }
}

function getSourceHealth(source: FeedSource<unknown>, nowMs: number): SourceHealth {
  const { isAvailable, dataTimeMs } = source.getSnapshot();
  return {
    isAvailable,
    ageSeconds: dataTimeMs === null ? null : Math.round((nowMs - dataTimeMs) / SECOND_MS),
  };
}

/** Answers 200 even when degraded, so that a load balancer keeps routing the requests that still work. */
export async function healthRoutes(
  app: FastifyInstance,
  { database, sources, clock }: HealthRoutesOptions,
): Promise<void> {
  app.get('/health', async () => {
    const databaseHealth = await getDatabaseHealth(database);
    const healthBySource = Object.fromEntries(
      Object.entries(sources).map(([name, source]) => [name, getSourceHealth(source, clock.getNowMs())]),
    );
    const isHealthy =
      databaseHealth.database === 'up' &&
      Object.values(healthBySource).every(({ isAvailable }) => isAvailable);
    return { status: isHealthy ? 'ok' : 'degraded', ...databaseHealth, sources: healthBySource };
  });
}
