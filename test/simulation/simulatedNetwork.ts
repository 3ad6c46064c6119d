import { getMediaPath } from '@foilio/domain/mediaUrl';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { TestServer } from '../support/testServer';
import type { NetworkFault } from './history';

interface RequestPlan {
  fault?: NetworkFault | null;
  /** Runs after the server has handled the request, and before the device gets the response. */
  runConcurrently?: () => Promise<void>;
}

/** Carries requests to the server's routes without a socket, and injects faults. */
export function createSimulatedNetwork(server: TestServer, stylistId: string) {
  const delayedRequests: InternalAxiosRequestConfig[] = [];
  let plans: RequestPlan[] = [];

  function deliverRequest({ url, headers, data }: InternalAxiosRequestConfig) {
    return server.app.inject({ method: 'POST', url, headers: headers.toJSON(), body: data });
  }

  const adapter: AxiosAdapter = async config => {
    const response = { config, headers: {}, status: 200, statusText: '' };
    // Encoding a photo takes longer than a history. The crash tests upload real photos.
    if (config.url === '/media') {
      const mediaId = JSON.parse(config.data).photoId;
      return { ...response, data: { url: getMediaPath({ stylistId, mediaId }) } };
    }

    const { fault, runConcurrently } = plans.shift() ?? {};
    if (fault === 'delayedRequest') delayedRequests.push(config);
    if (fault === 'delayedRequest' || fault === 'lostRequest') throw new AxiosError(fault);
    if (fault === 'duplicate') await deliverRequest(config);
    const { statusCode: status, body: data } = await deliverRequest(config);
    await runConcurrently?.();
    if (fault === 'lostResponse') throw new AxiosError(fault);

    if (status === 200) return { ...response, data };
    throw new AxiosError(data, undefined, config, undefined, { ...response, status, data });
  };

  return {
    adapter,
    planRequests(nextPlans: RequestPlan[]) {
      plans = nextPlans;
    },
    /** The sender has stopped waiting, so the responses are dropped. Newest first. */
    async deliverDelayedRequests() {
      for (const config of delayedRequests.splice(0).reverse()) await deliverRequest(config);
    },
  };
}
