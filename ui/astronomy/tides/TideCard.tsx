import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import type { ReactElement } from 'react';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { getNextTides } from '../../../core/astronomy/tideLevel';
import { Card } from '../../components/Card';
import { CardBody } from '../../components/CardBody';
import { CardHeader } from '../../components/CardHeader';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { CardSummary } from '../CardSummary';
import { DayChart } from '../chart/DayChart';
import { useTimeCursor } from '../TimeCursor';
import { useSelectedDate } from '../useSelectedDate';
import { TIDE_CHART } from './tideChart';
import { TideStat } from './TideStat';
import { NO_TIDES_SUMMARY, summarizeTideAtTime, summarizeTideDay } from './tideTexts';

function TideAtCursor({ day }: { day: AstroDay }): ReactElement {
  const { today } = useSelectedDate();
  const { timeMs } = useTimeCursor();
  const summary = timeMs === undefined ? summarizeTideDay(day, today) : summarizeTideAtTime(day, timeMs);
  const tides = timeMs === undefined ? day.tides : getNextTides(day, timeMs);
  return (
    <>
      <CardSummary {...summary} />
      <DayChart definition={TIDE_CHART} day={day} summary={summary} />
      <StatRow>
        {tides.map((tide) => (
          <TideStat key={tide.time} tide={tide} date={day.date} />
        ))}
      </StatRow>
    </>
  );
}

export function TideCard({
  day,
  onOpenDetails,
}: {
  day: AstroDay;
  onOpenDetails?: () => void;
}): ReactElement {
  return (
    <Card>
      <CardHeader title="Tide · Tanjong Pagar" icon={WavesIcon} onOpenDetails={onOpenDetails} />
      {day.tides.length > 0 ? (
        <TideAtCursor day={day} />
      ) : (
        <CardBody $gap="xxs">
          <Text variant="value">{NO_TIDES_SUMMARY.headline}</Text>
          <Text color="textSecondary">{NO_TIDES_SUMMARY.detail}</Text>
        </CardBody>
      )}
    </Card>
  );
}
