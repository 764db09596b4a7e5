import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../views';

export function NativePager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const visiblePageIndexRef = useRef(pageIndex);

  useEffect(() => {
    // After a swipe the pager is already there, and setting the page would interrupt its animation.
    if (pageIndex !== visiblePageIndexRef.current) {
      visiblePageIndexRef.current = pageIndex;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      initialPage={initialPageIndex}
      onPageSelected={({ nativeEvent }) => {
        visiblePageIndexRef.current = nativeEvent.position;
        onPageChange(nativeEvent.position);
      }}
    >
      {children.map((page, index) => (
        <View key={page.key} collapsable={false} aria-hidden={index !== pageIndex}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
