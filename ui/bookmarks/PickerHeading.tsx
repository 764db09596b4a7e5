import type { ReactElement } from 'react';
import { type Coordinate, findNearestItem } from '../../core/geography/coordinate';
import { isInSingapore, OUTSIDE_SINGAPORE_MESSAGE } from '../../core/geography/singapore';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';
import { useNowcasts } from '../weather/useNowcasts';
import { formatVicinity } from './bookmarkTexts';

/** Says where the pin is, or that it cannot be saved there. */
export function PickerHeading({
  coordinate,
  hasTitle,
}: {
  coordinate: Coordinate;
  hasTitle: boolean;
}): ReactElement {
  const vicinity = formatVicinity(coordinate, findNearestItem(useNowcasts(), coordinate));
  return (
    <Column $gap="xxs">
      {hasTitle && (
        <Text variant="headline" role="heading">
          Save location
        </Text>
      )}
      {isInSingapore(coordinate) ? (
        <Text variant="caption">{vicinity} · drag the map to move the pin</Text>
      ) : (
        <Text variant="caption" weight="bold" color="textDestructive" aria-live="polite">
          {OUTSIDE_SINGAPORE_MESSAGE}
        </Text>
      )}
    </Column>
  );
}
