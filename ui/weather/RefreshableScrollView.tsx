import type { ComponentProps, ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ScreenScrollView } from '../components/Screen';
import { useRefresh } from './useRefresh';

/** A `ScreenScrollView` with pull to refresh. */
export function RefreshableScrollView(
  scrollViewProps: ComponentProps<typeof ScreenScrollView>,
): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, requestRefresh } = useRefresh();
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={requestRefresh}
      tintColor={colors.textAccent}
      colors={[colors.textAccent]}
      progressBackgroundColor={colors.surface}
    />
  );
  return <ScreenScrollView refreshControl={refreshControl} {...scrollViewProps} />;
}
