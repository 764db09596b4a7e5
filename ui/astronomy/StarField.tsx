import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { SKY_COLORS } from '../../theme/astronomyColors';

const STAR_COUNT = 46;

/** A repeatable pseudo-random number in [0, 1). */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  cx: `${2 + hashToFraction(index + 100) * 96}%`,
  cy: `${2 + hashToFraction(index * 3 + 200) * 96}%`,
  r: 0.5 + hashToFraction(index * 5 + 300) * 0.7,
  fillOpacity: 0.15 + hashToFraction(index * 7 + 400) * 0.5,
}));

/** Decorative stars behind the content of its parent. Render it as the first child. */
export const StarField = memo(function StarField(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={SKY_COLORS.star} />
        ))}
      </Svg>
    </View>
  );
});
