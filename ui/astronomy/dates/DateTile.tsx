import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { AstroDaySummary } from '../../../core/astronomy/astroDay';
import { formatDate } from '../../../core/time/singaporeTime';
import { RADII, SPACING } from '../../../theme/metrics';
import { GradientFill } from '../../components/GradientFill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MoonPhaseIcon } from '../moon/MoonPhaseIcon';
import { describeDate } from './describeDate';

interface DateTileProps {
  date: string;
  summary: AstroDaySummary | undefined;
  width: number;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

export const Tile = styled(Touchable)`
  align-items: center;
  justify-content: center;
  padding: ${SPACING.sm}px 0px;
  border-radius: ${RADII.callout}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const DateTile = memo(function DateTile({
  date,
  summary,
  width,
  isToday,
  isSelected,
  onSelect,
}: DateTileProps): ReactElement {
  return (
    <Tile
      role="radio"
      aria-label={describeDate(date, isToday, summary)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={{ width }}
    >
      {isSelected && <GradientFill gradient="selected" radius={RADII.callout} />}
      <Text variant="micro" color={isSelected ? 'onAccent' : 'textSecondary'}>
        {isToday ? 'Today' : formatDate(date, 'ddd')}
      </Text>
      <Text variant="value" color={isSelected ? 'onAccent' : 'textHeading'}>
        {formatDate(date, 'D')}
      </Text>
      <MoonPhaseIcon phase={summary?.moonPhase} size={17} />
    </Tile>
  );
});
