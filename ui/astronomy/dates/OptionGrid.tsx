import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../../theme/metrics';
import { Button } from '../../components/Button';
import type { CalendarOption } from './calendarPages';

interface OptionGridProps {
  options: CalendarOption[];
  isHighlighted: (month: string) => boolean;
  onSelect: (month: string) => void;
}

const Grid = styled.View`
  flex-grow: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-content: space-around;
`;

const Cell = styled.View`
  width: 33.3%;
  padding: ${SPACING.sm}px;
`;

/** The months of a year, or a page of years. */
export function OptionGrid({ options, isHighlighted, onSelect }: OptionGridProps): ReactElement {
  return (
    <Grid>
      {options.map(({ label, month }) => (
        <Cell key={label}>
          <Button
            label={label}
            variant={isHighlighted(month) ? 'primary' : 'secondary'}
            onPress={() => onSelect(month)}
          />
        </Cell>
      ))}
    </Grid>
  );
}
