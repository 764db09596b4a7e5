import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { SECOND_MS } from '../../../core/time/durations';
import { SPACING } from '../../../theme/metrics';
import { Text } from '../../components/Text';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLayout } from '../../hooks/useLayout';
import { EdgeFades, LEADING_FADE_WIDTH } from './EdgeFades';

const POINTS_PER_SECOND = 36;
const PAUSE_MS = 3 * SECOND_MS;

const Segment = styled.View`
  padding-left: ${LEADING_FADE_WIDTH}px;
  padding-right: ${SPACING.xxl}px;
`;

function ScrollingText({ text }: { text: string }): ReactElement {
  const isScreenActive = useIsScreenActive();
  const [viewport, handleViewportLayout] = useLayout();
  const [segment, handleSegmentLayout] = useLayout();
  const segmentWidth = segment?.width;
  const offsetX = useSharedValue(0);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useEffect(() => {
    offsetX.set(0);
    if (isScreenActive && segmentWidth !== undefined) {
      const duration = (segmentWidth / POINTS_PER_SECOND) * SECOND_MS;
      offsetX.set(
        withRepeat(withDelay(PAUSE_MS, withTiming(-segmentWidth, { duration, easing: Easing.linear })), -1),
      );
    }
    return () => cancelAnimation(offsetX);
  }, [isScreenActive, segmentWidth, offsetX]);

  // The scroll view lets the text take its full width. The second segment makes the loop seamless.
  return (
    <View style={{ marginLeft: -LEADING_FADE_WIDTH }}>
      <ScrollView
        horizontal
        scrollEnabled={false}
        pointerEvents="none"
        showsHorizontalScrollIndicator={false}
        onLayout={handleViewportLayout}
      >
        <Animated.View style={[{ flexDirection: 'row' }, scrollStyle]}>
          <Segment onLayout={handleSegmentLayout} style={{ minWidth: viewport?.width }}>
            <Text variant="label">{text}</Text>
          </Segment>
          <Segment aria-hidden>
            <Text variant="label">{text}</Text>
          </Segment>
        </Animated.View>
      </ScrollView>
      <EdgeFades />
    </View>
  );
}

/** Scrolls `text` on the UI thread. With reduced motion it stands still and wraps. */
export function Marquee({ text }: { text: string }): ReactElement {
  if (useReducedMotion()) {
    return (
      <Text variant="caption" weight="semibold" color="textHeading" numberOfLines={3}>
        {text}
      </Text>
    );
  }
  return <ScrollingText text={text} />;
}
