import { PlanetIcon as PlanetGlyph } from 'phosphor-react-native/src/icons/Planet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { listVisiblePlanets } from '../../../core/astronomy/planet';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { PlanetIcon } from './PlanetIcon';
import { describeFirstSighting, describeVisibleTime } from './planetTexts';

export function NightSkyCard({
  day,
  onOpenDetails,
}: {
  day: AstroDay;
  onOpenDetails: () => void;
}): ReactElement {
  const planets = listVisiblePlanets(day.planets);
  return (
    <Card>
      <DividedList>
        <CardHeader title="Night sky" icon={PlanetGlyph} onOpenDetails={onOpenDetails} />
        {planets.length === 0 && (
          <ListRow title="No planets to see" subtitle="All five are too close to the sun" />
        )}
        {planets.map(({ name, visibility }) => (
          <View key={name} accessible>
            <ListRow
              icon={<PlanetIcon name={name} />}
              title={name}
              subtitle={describeFirstSighting(visibility)}
              value={describeVisibleTime(visibility)}
            />
          </View>
        ))}
      </DividedList>
    </Card>
  );
}
