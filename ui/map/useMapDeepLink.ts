import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { layerKeySchema } from '../../core/weather/schemas';
import { useAppDispatch } from '../../state/hooks';
import { fitIsland, focusBookmark } from '../../state/map/cameraThunks';
import { layerSelected } from '../../state/map/mapSlice';

type MapRouteParams = { bookmarkId?: string; layer?: string };

/** Applies the route's parameters, then clears them so that the same link works again. */
export function useMapDeepLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams: (params: MapRouteParams) => void }>();
  const { bookmarkId, layer: layerParam } = useLocalSearchParams<MapRouteParams>();
  const layer = layerKeySchema.safeParse(layerParam).data;

  useEffect(() => {
    if (bookmarkId !== undefined) {
      dispatch(focusBookmark(bookmarkId));
      navigation.setParams({ bookmarkId: undefined });
    }
  }, [bookmarkId, dispatch, navigation]);

  useEffect(() => {
    if (layer !== undefined) {
      dispatch(layerSelected(layer));
      dispatch(fitIsland());
      navigation.setParams({ layer: undefined });
    }
  }, [layer, dispatch, navigation]);
}
