import type { Network } from '../../src/services/network/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
