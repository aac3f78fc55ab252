import {
  AxiosError,
  create as createAxios,
  getAdapter,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { getServerUrl } from '../support/config';

export const FAULTS = ['dropRequest', 'dropReply', 'duplicate', 'delay', 'expireToken'] as const;
export type Fault = (typeof FAULTS)[number];

const sendToServer = getAdapter('http');

/** The path between the devices and the real server. Each request gets the next listed fault. */
export class FaultyConnection {
  /** How often the server has deleted the history, whether or not the device received the response. */
  historyDeletionCount = 0;
  private delayedRequests: InternalAxiosRequestConfig[] = [];
  private readonly runningRequests = new Set<Promise<unknown>>();

  constructor(private faults: (Fault | null)[]) {}

  /** `isAlive` is false once the app that owns the client has been killed. */
  createClient(isAlive: () => boolean): AxiosInstance {
    return createAxios({
      baseURL: getServerUrl('E2E_API_URL'),
      proxy: false,
      adapter: async (config) => {
        const response = isAlive() ? await this.transmitRequest(config) : null;
        if (!response || !isAlive())
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        return response;
      },
    });
  }

  /** Delivers the delayed and duplicated requests, the latest first. */
  async deliverDelayedRequests(): Promise<void> {
    const requests = this.delayedRequests.reverse();
    this.delayedRequests = [];
    for (const config of requests) {
      const { status } = await this.sendRequest({ ...config, validateStatus: null });
      if (status >= 500) throw new Error(`${config.method} ${config.url} returned ${status}.`);
    }
  }

  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.runningRequests);
      await new Promise(setImmediate);
    } while (this.runningRequests.size > 0);
  }

  clearFaults(): void {
    this.faults = [];
  }

  private sendRequest(config: InternalAxiosRequestConfig) {
    const request = sendToServer(config).finally(() => this.runningRequests.delete(request));
    this.runningRequests.add(request);
    return request;
  }

  private async transmitRequest(config: InternalAxiosRequestConfig) {
    const fault = this.faults.shift();
    if (fault === 'expireToken') config.headers.setAuthorization('Bearer expired');
    // Deleting the history is the one request that is not idempotent: a late copy would delete
    // later sessions. The app never retries it, so it can only be dropped.
    const isHistoryDeletion = config.url?.endsWith('/me/history');
    if ((fault === 'delay' || fault === 'duplicate') && !isHistoryDeletion)
      this.delayedRequests.push(config);
    if (fault === 'dropRequest' || fault === 'delay') return null;
    const response = await this.sendRequest(config);
    if (isHistoryDeletion) this.historyDeletionCount += 1;
    return fault === 'dropReply' ? null : response;
  }
}
