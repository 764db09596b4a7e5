import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PagerProps } from '../../../platform/views';

const SWIPE_DISTANCE = 40;

export function PreviewPager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const nextPageIndex = pageIndex - Math.sign(translationX);
      if (nextPageIndex in children) {
        onPageChange(nextPageIndex);
      }
    });
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={{ flex: 1 }}>{children[pageIndex]}</View>
    </GestureDetector>
  );
}
