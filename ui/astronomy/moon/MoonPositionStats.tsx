import type { ReactElement } from 'react';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { getMoonPosition } from '../../../core/astronomy/skyPosition';
import { formatCompassPoint } from '../../../core/geography/angles';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { MISSING_VALUE_TEXT } from '../../../core/weather/formatValues';
import { Stat, StatRow } from '../../components/StatRow';
import { formatAltitude } from '../astronomyTexts';
import { useMoonTime } from './useMoonTime';

const CROSSING_LABELS = { moonrise: 'Moonrise', moonset: 'Moonset' };

function HorizonCrossingStat({
  day,
  type,
}: {
  day: AstroDay;
  type: keyof typeof CROSSING_LABELS;
}): ReactElement {
  const timestamp = day[type];
  if (timestamp === null) {
    return <Stat label={CROSSING_LABELS[type]} value={MISSING_VALUE_TEXT} detail="Next day" />;
  }
  const { azimuthDegrees } = getMoonPosition(day, Date.parse(timestamp));
  return (
    <Stat
      label={CROSSING_LABELS[type]}
      value={formatEventTime(timestamp)}
      detail={formatCompassPoint(azimuthDegrees)}
    />
  );
}

/** Moonrise and moonset in the order that they happen, then the moon's position. */
export function MoonPositionStats({ day }: { day: AstroDay }): ReactElement {
  const { timeMs, isNow } = useMoonTime(day);
  const { altitudeDegrees, azimuthDegrees, isAboveHorizon } = getMoonPosition(day, timeMs);
  const isSetFirst = day.moonrise === null || (day.moonset !== null && day.moonset < day.moonrise);
  return (
    <StatRow>
      <HorizonCrossingStat day={day} type={isSetFirst ? 'moonset' : 'moonrise'} />
      <HorizonCrossingStat day={day} type={isSetFirst ? 'moonrise' : 'moonset'} />
      <Stat
        label={isNow ? 'Now' : `At ${formatTimeOfDay(timeMs)}`}
        value={isAboveHorizon ? formatAltitude(altitudeDegrees) : 'Below'}
        detail={isAboveHorizon ? formatCompassPoint(azimuthDegrees) : 'the horizon'}
      />
    </StatRow>
  );
}
