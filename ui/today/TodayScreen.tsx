import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { dateSelected } from '../../state/astronomy/selectedDateSlice';
import { useAppDispatch } from '../../state/hooks';
import { SPACING } from '../../theme/metrics';
import { AstronomyScreen } from '../astronomy/AstronomyScreen';
import { DateStrip } from '../astronomy/dates/DateStrip';
import { MoonCard } from '../astronomy/moon/MoonCard';
import { NightSkyCard } from '../astronomy/nightSky/NightSkyCard';
import { SelectedDayLoader } from '../astronomy/SelectedDayLoader';
import { SunCard } from '../astronomy/sun/SunCard';
import { TideCard } from '../astronomy/tides/TideCard';
import { LocationChips } from '../weather/LocationChips';
import { RefreshableScrollView } from '../weather/RefreshableScrollView';
import { WeatherCards } from './WeatherCards';

const DATE_STRIP_INDEX = 2;

const CardGroup = styled.View`
  gap: ${SPACING.md}px;
  padding: ${SPACING.xs}px ${SPACING.lg}px;
`;

export function TodayScreen(): ReactElement {
  const dispatch = useAppDispatch();

  // The next visit from the map starts at today again.
  useEffect(() => () => void dispatch(dateSelected(null)), [dispatch]);

  return (
    <AstronomyScreen title="Weather Today">
      <RefreshableScrollView
        stickyHeaderIndices={[DATE_STRIP_INDEX]}
        contentContainerStyle={{ gap: 0, paddingHorizontal: 0 }}
      >
        <LocationChips />
        <CardGroup style={{ marginVertical: SPACING.xs }}>
          <WeatherCards />
        </CardGroup>
        <View>
          <DateStrip />
        </View>
        <CardGroup>
          <SelectedDayLoader skeletonHeights={[354, 248, 433, 270]}>
            {(day) => (
              <>
                <SunCard day={day} onOpenDetails={() => router.navigate('/sun')} />
                <MoonCard day={day} onOpenDetails={() => router.navigate('/moon')} />
                <TideCard day={day} onOpenDetails={() => router.navigate('/tides')} />
                <NightSkyCard day={day} onOpenDetails={() => router.navigate('/night-sky')} />
              </>
            )}
          </SelectedDayLoader>
        </CardGroup>
      </RefreshableScrollView>
    </AstronomyScreen>
  );
}
