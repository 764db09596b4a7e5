import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { Text } from '../../components/Text';
import { type DetailCardsProps, DetailScreen } from '../DetailScreen';
import { useSelectedDate } from '../useSelectedDate';
import { ExtremeTideCards } from './ExtremeTideCards';
import { TideCard } from './TideCard';
import { TideCycleCard } from './TideCycleCard';
import { TideTableCard } from './TideTableCard';
import { NO_TIDES_SUMMARY } from './tideTexts';

function TideCards({ day, onOpenDate }: DetailCardsProps): ReactElement {
  const { today } = useSelectedDate();
  if (day.tideCycle === null) {
    return (
      <EmptyState icon={WavesIcon} title={NO_TIDES_SUMMARY.headline} message={NO_TIDES_SUMMARY.detail}>
        <Button label="Go to today" onPress={() => onOpenDate(today)} />
      </EmptyState>
    );
  }
  return (
    <>
      <TideCard day={day} />
      <TideTableCard onOpenDate={onOpenDate} />
      <TideCycleCard date={day.date} tideCycle={day.tideCycle} />
      <ExtremeTideCards onOpenDate={onOpenDate} />
      <Column $gap="xxs" $padding="sm">
        <Text variant="caption" weight="semibold" align="center">
          Predicted for Tanjong Pagar. Not for navigation.
        </Text>
        <Text variant="caption" align="center">
          Heights above Chart Datum, usually within 25&nbsp;min and 0.15&nbsp;m of published tables.
        </Text>
      </Column>
    </>
  );
}

export function TidesScreen(): ReactElement {
  return <DetailScreen title="Tides" skeletonHeights={[433, 428]} Cards={TideCards} />;
}
