import { type ReactElement, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { RADII } from '../../theme/metrics';
import { SPRING_CONFIG } from '../../theme/motion';
import { Column } from '../components/Flex';
import { GradientFill } from '../components/GradientFill';
import { Text } from '../components/Text';

interface TabIndicatorProps {
  labels: string[];
  selectedIndex: number;
  barWidth: number;
}

const PILL_STYLE: ViewStyle = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  overflow: 'hidden',
  justifyContent: 'center',
  borderRadius: RADII.pill,
  pointerEvents: 'none',
};

/** A pill that slides over the tabs. It clips a stationary white copy of the labels, which stay legible in motion. */
export function TabIndicator({ labels, selectedIndex, barWidth }: TabIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const tabWidth = barWidth / labels.length;
  const position = useSharedValue(selectedIndex);
  const pillOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * tabWidth }],
  }));
  const labelsOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * tabWidth }],
  }));

  useEffect(() => {
    position.set(withSpring(selectedIndex, SPRING_CONFIG));
  }, [position, selectedIndex]);

  return (
    <Animated.View
      aria-hidden
      style={[PILL_STYLE, { width: tabWidth, backgroundColor: colors.accent }, pillOffsetStyle]}
    >
      <GradientFill gradient="selected" radius={RADII.pill} />
      <Animated.View style={[{ flexDirection: 'row', width: barWidth }, labelsOffsetStyle]}>
        {labels.map((label) => (
          <Column key={label} $align="center" $grow>
            <Text variant="label" color="onAccent">
              {label}
            </Text>
          </Column>
        ))}
      </Animated.View>
    </Animated.View>
  );
}
