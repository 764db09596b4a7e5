import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getWindArrowDegrees } from '../../core/weather/wind';
import { Icon } from '../components/Icon';

interface WindArrowProps {
  speedKmh: number;
  /** The direction that the wind comes from. */
  directionDegrees: number | null | undefined;
}

/** Points to where the wind is going. */
export function WindArrow({ speedKmh, directionDegrees }: WindArrowProps): ReactElement | null {
  const arrowDegrees = getWindArrowDegrees(speedKmh, directionDegrees);
  if (arrowDegrees === undefined) {
    return null;
  }
  return (
    <View style={{ transform: [{ rotate: `${arrowDegrees}deg` }] }}>
      <Icon glyph={ArrowUpIcon} size="sm" weight="bold" />
    </View>
  );
}
