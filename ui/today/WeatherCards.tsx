import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactElement } from 'react';
import { PSI_BANDS, UV_BANDS } from '../../core/weather/bands';
import { formatInteger } from '../../core/weather/formatValues';
import { useAppSelector } from '../../state/hooks';
import { selectSelectedLocation } from '../../state/location/locationSlice';
import { BAND_COLORS } from '../../theme/bandColors';
import { Row } from '../components/Flex';
import { Text } from '../components/Text';
import { useCurrentConditions } from '../weather/useCurrentConditions';
import { ConditionsCard } from './ConditionsCard';
import { ConnectionNotice } from './ConnectionNotice';
import { IndexCard } from './IndexCard';
import { Pm25Reading } from './Pm25Reading';
import { useTodayForecast } from './useTodayForecast';

/** The present weather at the selected location. It does not follow the selected date. */
export function WeatherCards(): ReactElement {
  const location = useAppSelector(selectSelectedLocation);
  const conditions = useCurrentConditions(location);
  const forecast = useTodayForecast();
  return (
    <>
      <ConnectionNotice />
      <ConditionsCard location={location} conditions={conditions} />
      <Row $gap="md" $align="stretch">
        <IndexCard
          title="UV index"
          icon={SunIcon}
          sourceKey="uv"
          measurement={conditions.uv}
          scale={UV_BANDS}
          bandColors={BAND_COLORS.uv}
        >
          <Text variant="caption">Forecast high: {formatInteger(forecast?.uvMax)}</Text>
        </IndexCard>
        <IndexCard
          title="24-hr PSI"
          icon={GaugeIcon}
          sourceKey="regions"
          measurement={conditions.psi24h}
          scale={PSI_BANDS}
          bandColors={BAND_COLORS.psi}
        >
          <Pm25Reading pm25={conditions.pm25} />
        </IndexCard>
      </Row>
    </>
  );
}
