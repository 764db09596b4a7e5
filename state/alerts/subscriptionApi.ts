import {
  type Subscription,
  type SubscriptionStatus,
  subscriptionStatusSchema,
} from '../../core/alerts/subscription';
import { api } from '../api/api';
import type { InstallCredentials } from './installCredentials';

function createHeaders(installSecret: string): Record<string, string> {
  return { Authorization: `Bearer ${installSecret}` };
}

// All three are mutations, because their responses must never come from a cache.
export const { putSubscription, getSubscription, deleteSubscription } = api.injectEndpoints({
  endpoints: (build) => ({
    putSubscription: build.mutation<
      SubscriptionStatus,
      { subscription: Subscription; installSecret: string }
    >({
      query: ({ subscription, installSecret }) => ({
        method: 'PUT',
        url: '/v1/subscription',
        headers: createHeaders(installSecret),
        body: subscription,
      }),
      responseSchema: subscriptionStatusSchema,
    }),
    getSubscription: build.mutation<SubscriptionStatus, InstallCredentials>({
      query: ({ installId, installSecret }) => ({
        url: `/v1/subscription/${installId}`,
        headers: createHeaders(installSecret),
      }),
      responseSchema: subscriptionStatusSchema,
    }),
    deleteSubscription: build.mutation<unknown, InstallCredentials>({
      query: ({ installId, installSecret }) => ({
        method: 'DELETE',
        url: `/v1/subscription/${installId}`,
        headers: createHeaders(installSecret),
        validateStatus: (response) => response.ok || response.status === 404,
      }),
    }),
  }),
}).endpoints;
