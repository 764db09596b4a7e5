import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactElement } from 'react';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { getMoonAppearance } from '../../../core/astronomy/moonAppearance';
import { FeatureCard } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { useSelectedDate } from '../useSelectedDate';
import { MoonImage } from './MoonImage';
import { MoonPositionStats } from './MoonPositionStats';
import { describeNextFullOrNewMoon, formatIllumination } from './moonTexts';
import { useMoonTime } from './useMoonTime';

const MOON_SIZE = 96;

function PhaseSummary({ day }: { day: AstroDay }): ReactElement {
  const { today } = useSelectedDate();
  const appearance = getMoonAppearance(day, useMoonTime(day).timeMs);
  return (
    <Row accessible $gap="md" $padding="lg" style={{ paddingTop: 0 }}>
      <Column $gap="xxs" $grow>
        <Text variant="headline">{day.moonPhaseName}</Text>
        <Text color="textSecondary">{formatIllumination(appearance.illumination)}</Text>
        <Text color="textSecondary">{describeNextFullOrNewMoon(day, today)}</Text>
      </Column>
      <MoonImage appearance={appearance} size={MOON_SIZE} />
    </Row>
  );
}

export function MoonCard({ day, onOpenDetails }: { day: AstroDay; onOpenDetails: () => void }): ReactElement {
  return (
    <FeatureCard>
      <CardHeader title="Moon" icon={MoonIcon} onOpenDetails={onOpenDetails} />
      <PhaseSummary day={day} />
      <MoonPositionStats day={day} />
    </FeatureCard>
  );
}
