import type { ReactElement } from 'react';
import { findBand, PM25_BANDS } from '../../core/weather/bands';
import type { Measurement } from '../../core/weather/currentConditions';
import { formatInteger, MISSING_VALUE_TEXT } from '../../core/weather/formatValues';
import { Text } from '../components/Text';
import { CardWarning } from './CardWarning';

const LABEL = '1-hr PM2.5:';

/** Highlighted above Normal, because the 24-hour PSI lags hours behind arriving haze. */
export function Pm25Reading({ pm25 }: { pm25: Measurement | undefined }): ReactElement {
  if (pm25 === undefined) {
    return (
      <Text variant="caption">
        {LABEL} {MISSING_VALUE_TEXT}
      </Text>
    );
  }
  const band = findBand(PM25_BANDS, pm25.value);
  // No-break spaces keep the value with its band when the line wraps.
  const valueText = `${formatInteger(pm25.value)} ${band.label}`.replace(/ /g, '\u00A0');
  if (band.severity > 0 && !pm25.isStale) {
    return (
      <CardWarning>
        {LABEL} {valueText}
      </CardWarning>
    );
  }
  return (
    <Text variant="caption">
      {LABEL}{' '}
      <Text variant="caption" weight="semibold" color="textHeading">
        {valueText}
      </Text>
    </Text>
  );
}
