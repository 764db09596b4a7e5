import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { AstroDay, Period } from '../../../core/astronomy/astroDay';
import { LIGHT_PHASE_COLORS } from '../../../theme/astronomyColors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { formatPeriod } from '../astronomyTexts';
import { CellText } from '../CellText';

interface LightRowProps {
  name: string;
  color: string;
  morning: Period;
  evening: Period;
}

const TableRow = styled(Row)`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;

const NameCell = styled(Row)`
  min-width: 40%;
`;

// A long name takes its room from this cell, which keeps the right edges of both columns aligned.
const MorningCell = styled.View`
  flex: 1;
`;

const EveningCell = styled.View`
  width: 30%;
`;

const Swatch = styled.View`
  width: 4px;
  height: 20px;
  border-radius: ${RADII.pill}px;
`;

function HeadingRow({ title }: { title: string }): ReactElement {
  return (
    <TableRow style={{ paddingTop: SPACING.lg }}>
      <NameCell>
        <Text variant="section" role="heading">
          {title}
        </Text>
      </NameCell>
      <MorningCell aria-hidden>
        <CellText variant="caption" align="right">
          Morning
        </CellText>
      </MorningCell>
      <EveningCell aria-hidden>
        <CellText variant="caption" align="right">
          Evening
        </CellText>
      </EveningCell>
    </TableRow>
  );
}

function PeriodText({ period }: { period: Period }): ReactElement {
  return (
    <CellText variant="caption" color="textBody" align="right">
      {formatPeriod(period)}
    </CellText>
  );
}

function LightRow({ name, color, morning, evening }: LightRowProps): ReactElement {
  return (
    <TableRow
      accessible
      role="group"
      aria-label={`${name}, morning ${formatPeriod(morning)}, evening ${formatPeriod(evening)}`}
    >
      <NameCell $gap="sm">
        <Swatch style={{ backgroundColor: color }} />
        <CellText variant="label">{name}</CellText>
      </NameCell>
      <MorningCell>
        <PeriodText period={morning} />
      </MorningCell>
      <EveningCell>
        <PeriodText period={evening} />
      </EveningCell>
    </TableRow>
  );
}

/** The photographers' hours and the three twilights. */
export function LightCard({ day }: { day: AstroDay }): ReactElement {
  return (
    <Card>
      <DividedList>
        <HeadingRow title="Best light" />
        <LightRow name="Golden hour" color={LIGHT_PHASE_COLORS.goldenHour} {...day.goldenHour} />
        <LightRow name="Blue hour" color={LIGHT_PHASE_COLORS.blueHour} {...day.blueHour} />
        <HeadingRow title="Twilight" />
        <LightRow
          name="Civil"
          color={LIGHT_PHASE_COLORS.civil}
          morning={{ start: day.civilDawn, end: day.sunrise }}
          evening={{ start: day.sunset, end: day.civilDusk }}
        />
        <LightRow
          name="Nautical"
          color={LIGHT_PHASE_COLORS.nautical}
          morning={{ start: day.nauticalDawn, end: day.civilDawn }}
          evening={{ start: day.civilDusk, end: day.nauticalDusk }}
        />
        <LightRow
          name="Astronomical"
          color={LIGHT_PHASE_COLORS.astronomical}
          morning={{ start: day.astronomicalDawn, end: day.nauticalDawn }}
          evening={{ start: day.nauticalDusk, end: day.astronomicalDusk }}
        />
      </DividedList>
    </Card>
  );
}
