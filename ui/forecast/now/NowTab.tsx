import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { hasAnyWeather, listForecastPeriods, NEXT_3_HOURS } from '../../../core/forecast/forecastPeriods';
import { groupNowcasts } from '../../../core/forecast/nowcastGroups';
import { findNearestItem } from '../../../core/geography/coordinate';
import { useAppSelector } from '../../../state/hooks';
import { selectSelectedLocation } from '../../../state/location/locationSlice';
import { SPACING } from '../../../theme/metrics';
import { Section } from '../../components/Section';
import { useNowMs } from '../../hooks/useNowMs';
import { LocationChips } from '../../weather/LocationChips';
import { RefreshableScrollView } from '../../weather/RefreshableScrollView';
import { SourceNotices } from '../../weather/SourceNotices';
import { StaleScope } from '../../weather/StaleScope';
import { useNowcasts } from '../../weather/useNowcasts';
import { useSourceStatus } from '../../weather/useSourceStatus';
import { NoForecastPage } from '../NoForecastPage';
import { useForecastSource } from '../useForecastSource';
import { NextHoursCard } from './NextHoursCard';
import { NowcastCard } from './NowcastCard';
import { NowcastGroupRow } from './NowcastGroupRow';

// The chips scroll to the screen's edges, and their touch targets add vertical space of their own.
const ChipsContainer = styled.View`
  margin: ${-SPACING.xs}px ${-SPACING.lg}px;
`;

export function NowTab(): ReactElement {
  const nowMs = useNowMs();
  const location = useAppSelector(selectSelectedLocation);
  const nowcastSource = useForecastSource('nowcast', nowMs);
  const hourlySource = useForecastSource('hourlyForecast', nowMs);
  const status = useSourceStatus('nowcast', 'hourlyForecast');
  const nowcasts = useNowcasts();
  const localNowcast = findNearestItem(nowcasts, location);
  const periods = listForecastPeriods(hourlySource.entry, nowMs, NEXT_3_HOURS);

  if (localNowcast === undefined && !hasAnyWeather(periods) && !status.isLoading) {
    return <NoForecastPage status={status} subject="the nowcast" />;
  }
  return (
    <RefreshableScrollView>
      {/* Without a connection one bar covers both cards. A failed source is reported inside its own card. */}
      {!status.isUnavailable && <SourceNotices status={status} />}
      <ChipsContainer>
        <LocationChips />
      </ChipsContainer>
      <NowcastCard source={nowcastSource} nowcast={localNowcast} />
      <NextHoursCard source={hourlySource} periods={periods} />
      {localNowcast && (
        <StaleScope isStale={nowcastSource.isStale}>
          <Section title="Around the island">
            {groupNowcasts(nowcasts).map((group) => (
              <NowcastGroupRow key={group.text} group={group} localArea={localNowcast.area} />
            ))}
          </Section>
        </StaleScope>
      )}
    </RefreshableScrollView>
  );
}
