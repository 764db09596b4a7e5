import { useCallback, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Returns a view's rectangle, undefined until it has a size, and the handler for its `onLayout`. */
export function useLayout(): [LayoutRectangle | undefined, (event: LayoutChangeEvent) => void] {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.width > 0) {
      setLayout(nativeEvent.layout);
    }
  }, []);
  return [layout, handleLayout];
}
