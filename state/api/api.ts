import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query';
import type { BaseQueryFn, FetchArgs, FetchBaseQueryError } from '@reduxjs/toolkit/query';
import { z } from 'zod';
import { SECOND_MS } from '../../core/time/durations';
import type { StoreServices } from '../../platform/services';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

// RTK Query types the thunk's extra argument as unknown. `createAppStore` sets it to the services.
export const storeServicesSchema = z.custom<StoreServices>((extra) => extra !== undefined);

const sendRequest: BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError> = (
  request,
  queryApi,
  options,
) => {
  const services = storeServicesSchema.parse(queryApi.extra);
  const baseQuery = fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
  });
  return baseQuery(request, queryApi, options);
};

const connectionErrorSchema = z.object({ status: z.enum(['FETCH_ERROR', 'TIMEOUT_ERROR']) });

/** Returns whether the request that failed with `error` got no response. */
export function isConnectionError(error: unknown): boolean {
  return connectionErrorSchema.safeParse(error).success;
}

export function createInvalidResponseError({ message }: { message: string }): FetchBaseQueryError {
  return { status: 'CUSTOM_ERROR', error: `Invalid response: ${message}` };
}

/** Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery: sendRequest,
  catchSchemaFailure: createInvalidResponseError,
  endpoints: () => ({}),
});
