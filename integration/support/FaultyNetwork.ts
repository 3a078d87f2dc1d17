import { AxiosError } from 'axios';

import { realServer } from './realServer';

export const FAULTS = ['none', 'none', 'duplicateRequest', 'lostRequest', 'lostPushResponse', 'lostPullResponse'];

/** Small pages split a change's records across pulls. */
const PAGE_SIZE = 4;

/** Carries sync requests to the real server, with faults. */
export class FaultyNetwork {
  /** By change id: its time, the interval in which the server first received it, and its rejection. */
  arrivals = new Map();

  async sendRequest(config, fault) {
    const isPush = config.method === 'post';
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault === 'lostRequest') throw networkError;

    const request = isPush ? config : { ...config, params: { ...config.params, limit: PAGE_SIZE } };
    const sentAt = Date.now();
    const copies = Array.from({ length: fault === 'duplicateRequest' ? 2 : 1 }, () => realServer.httpAdapter(request));
    const response = (await Promise.all(copies)).at(-1);

    if (isPush) this.recordArrivals(JSON.parse(config.data).changes, JSON.parse(response.data).results, sentAt);
    if (fault === (isPush ? 'lostPushResponse' : 'lostPullResponse')) throw networkError;
    return response;
  }

  private recordArrivals(changes, results, sentAt) {
    for (const [index, { id, updatedAt }] of changes.entries()) {
      if (this.arrivals.has(id)) continue;
      const { rejection } = results[index];
      this.arrivals.set(id, { stampedAt: Date.parse(updatedAt), sentAt, answeredAt: Date.now(), rejection });
    }
  }
}
