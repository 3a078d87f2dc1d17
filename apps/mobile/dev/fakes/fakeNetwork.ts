import { AxiosError, type AxiosAdapter } from 'axios';

import type { NetworkStatus } from '@/lib/device/networkStatus';

import type { FakeControls } from './fakeControls';

export function createFakeNetworkStatus(controls: FakeControls): NetworkStatus {
  return {
    subscribe(handleChange) {
      handleChange(controls.isOnline);
      return controls.subscribeToOnlineChanges(handleChange);
    },
  };
}

/** Passes requests to `httpAdapter` while `controls.isOnline` is true. */
export function createFakeHttpAdapter(controls: FakeControls, httpAdapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    if (!controls.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    return httpAdapter(config);
  };
}
