import { useEffect, useMemo } from 'react';
import {
  type AstronomyKind,
  type AstronomyResponses,
  getAstronomyPath,
} from '../../core/astronomy/astronomyResource';
import { getAstronomyResource } from '../../state/astronomy/astronomyApi';
import { selectAstronomy } from '../../state/astronomy/astronomySlice';
import { selectIsConnected } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export interface AstronomyQuery<Data> {
  data: Data | undefined;
  /** The data is missing, and the phone is offline or the latest request failed. */
  hasFailed: boolean;
}

/** Returns the response of `kind` that covers `date`. It is fetched when the cache lacks it. */
export function useAstronomy<Kind extends AstronomyKind>(
  kind: Kind,
  date: string,
): AstronomyQuery<AstronomyResponses[Kind]> {
  const dispatch = useAppDispatch();
  const path = getAstronomyPath(kind, date);
  const selectRequest = useMemo(() => getAstronomyResource.select({ kind, path }), [kind, path]);
  const data = useAppSelector(
    (state): AstronomyResponses[Kind] | undefined => selectAstronomy(state)[kind][path],
  );
  const hasRequestFailed = useAppSelector((state) => selectRequest(state).error !== undefined);
  const isConnected = useAppSelector(selectIsConnected);
  const shouldFetch = data === undefined && isConnected;

  useEffect(() => {
    if (shouldFetch) {
      return dispatch(getAstronomyResource.initiate({ kind, path }, { forceRefetch: true })).unsubscribe;
    }
  }, [dispatch, kind, path, shouldFetch]);

  return { data, hasFailed: data === undefined && (hasRequestFailed || !isConnected) };
}
