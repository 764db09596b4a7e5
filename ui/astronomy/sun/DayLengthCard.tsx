import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { SPACING } from '../../../theme/metrics';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Stat, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { describeDayLengthChange, formatDayLength } from './sunTexts';

export function DayLengthCard({ day }: { day: AstroDay }): ReactElement {
  return (
    <Card>
      <View accessible style={{ paddingVertical: SPACING.xs }}>
        <ListRow title="Day length" subtitle={describeDayLengthChange(day.dayLengthChangeSeconds)}>
          <Text variant="value">{formatDayLength(day)}</Text>
        </ListRow>
      </View>
      <StatRow>
        <Stat label="First light" value={formatEventTime(day.civilDawn)} />
        <Stat label="Last light" value={formatEventTime(day.civilDusk)} />
      </StatRow>
    </Card>
  );
}
