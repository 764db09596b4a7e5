import type { ReactElement } from 'react';
import { formatEventTime, getEventDate } from '../../../core/astronomy/eventTime';
import { formatTideHeight, type Tide } from '../../../core/astronomy/tide';
import { formatDate } from '../../../core/time/singaporeTime';
import { StatCell } from '../../components/StatRow';
import { CellText } from '../CellText';
import { TIDE_TYPE_LABELS } from './tideTexts';

/** A tide on `date` is labelled "High", and one on a later date "Tue high". */
export function TideStat({ tide, date }: { tide: Tide; date: string }): ReactElement {
  const tideDate = getEventDate(tide.time);
  return (
    <StatCell accessible>
      <CellText variant="caption">
        {tideDate === date ? TIDE_TYPE_LABELS[tide.type] : `${formatDate(tideDate, 'ddd')} ${tide.type}`}
      </CellText>
      <CellText variant="value">{formatEventTime(tide.time)}</CellText>
      <CellText variant="caption">{formatTideHeight(tide.height)}</CellText>
    </StatCell>
  );
}
