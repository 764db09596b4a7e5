import type { ReactElement } from 'react';
import { FORECAST_DAY_COUNT, listForecastDays } from '../../../core/forecast/forecastDays';
import { calculateRangeBar } from '../../../core/forecast/rangeBar';
import { getSingaporeDate } from '../../../core/time/singaporeTime';
import { useNowMs } from '../../hooks/useNowMs';
import { IslandForecastPage } from '../IslandForecastPage';
import { useForecastSource } from '../useForecastSource';
import { DayCard, DayCardSkeleton } from './DayCard';

export function DailyTab(): ReactElement {
  const nowMs = useNowMs();
  const source = useForecastSource('dailyForecast', nowMs);
  const days = listForecastDays(source.entry, nowMs);
  const today = getSingaporeDate(nowMs);
  return (
    <IslandForecastPage
      source={source}
      hasData={days.length > 0}
      subject="the 7-day forecast"
      skeleton={Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => (
        <DayCardSkeleton key={index} />
      ))}
    >
      {days.map((day) => (
        <DayCard
          key={day.date}
          day={day}
          rangeBar={calculateRangeBar(day, days)}
          isToday={day.date === today}
        />
      ))}
    </IslandForecastPage>
  );
}
