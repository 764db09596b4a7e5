import { useState } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { refreshAllData } from '../../state/weather/weatherSlice';

/** `isRefreshing` is true only for a refresh that this hook requested, so automatic ones show no spinner. */
export function useRefresh(): { isRefreshing: boolean; requestRefresh: () => void } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function requestRefresh(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(refreshAllData());
    setIsRefreshing(false);
  }

  return { isRefreshing, requestRefresh };
}
