import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import type { Planet, PlanetPosition, PlanetVisibility } from '../../../core/astronomy/planet';
import { SPACING } from '../../../theme/metrics';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Stat, StatRow } from '../../components/StatRow';
import { formatSkyPosition } from '../astronomyTexts';
import { PlanetIcon } from './PlanetIcon';
import { describeBrightness } from './planetTexts';

function PositionStat({ label, position }: { label: string; position: PlanetPosition }): ReactElement {
  return <Stat label={label} value={formatEventTime(position.time)} detail={formatSkyPosition(position)} />;
}

function VisibilityStats({ start, peak, end }: PlanetVisibility): ReactElement {
  const hasSeparatePeak = peak.time !== start.time && peak.time !== end.time;
  return (
    <StatRow>
      <PositionStat label="From" position={start} />
      {hasSeparatePeak && <PositionStat label="Highest" position={peak} />}
      <PositionStat label="Until" position={end} />
    </StatRow>
  );
}

export function PlanetCard({ planet }: { planet: Planet }): ReactElement {
  const { name, constellation, magnitude, visibility } = planet;
  return (
    <Card>
      <View accessible style={{ paddingVertical: SPACING.xs }}>
        <ListRow
          icon={<PlanetIcon name={name} />}
          title={name}
          subtitle={visibility ? `In ${constellation}` : 'Too close to the sun'}
        >
          {visibility ? (
            <Badge label={describeBrightness(magnitude)} />
          ) : (
            <Badge label="Not visible" tone="neutral" />
          )}
        </ListRow>
      </View>
      {visibility && <VisibilityStats {...visibility} />}
    </Card>
  );
}
