import type { ReactElement } from 'react';
import { hasAnyWeather, listForecastPeriods, NEXT_48_HOURS } from '../../../core/forecast/forecastPeriods';
import { formatDate, getSingaporeDate } from '../../../core/time/singaporeTime';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useNowMs } from '../../hooks/useNowMs';
import { IslandForecastPage } from '../IslandForecastPage';
import { useForecastSource } from '../useForecastSource';
import { ChartCard } from './ChartCard';
import { CHART_HEIGHT } from './chartGeometry';
import { ForecastChart } from './ForecastChart';
import { PeriodRow, PeriodRowSkeleton } from './PeriodRow';

const SKELETON_ROW_COUNT = 6;

function ThreeHourlySkeleton(): ReactElement {
  return (
    <>
      <ChartCard>
        <Skeleton height={CHART_HEIGHT} />
      </ChartCard>
      <Section title="Today">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <PeriodRowSkeleton key={index} />
        ))}
      </Section>
    </>
  );
}

function formatDateTitle(date: string, nowMs: number): string {
  return date === getSingaporeDate(nowMs) ? 'Today' : formatDate(date, 'dddd D MMM');
}

export function ThreeHourlyTab(): ReactElement {
  const nowMs = useNowMs();
  const source = useForecastSource('hourlyForecast', nowMs);
  const periods = listForecastPeriods(source.entry, nowMs, NEXT_48_HOURS);
  const dates = [...new Set(periods.map(({ startMs }) => getSingaporeDate(startMs)))];
  return (
    <IslandForecastPage
      source={source}
      hasData={hasAnyWeather(periods)}
      subject="the 3-hourly forecast"
      skeleton={<ThreeHourlySkeleton />}
    >
      <ChartCard>
        <ForecastChart periods={periods} />
      </ChartCard>
      {dates.map((date) => (
        <Section key={date} title={formatDateTitle(date, nowMs)}>
          {periods
            .filter(({ startMs }) => getSingaporeDate(startMs) === date)
            .map((period) => (
              <PeriodRow key={period.startMs} period={period} />
            ))}
        </Section>
      ))}
    </IslandForecastPage>
  );
}
