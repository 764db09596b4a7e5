import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '../../platform/ServicesContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { SPRING_CONFIG } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const TOUCH_TARGET_STYLE: ViewStyle = { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a minimum touch target, a press animation and a haptic tick. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.7]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.97]) }],
  }));

  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[TOUCH_TARGET_STYLE, style, pressStyle]}
    />
  );
}
