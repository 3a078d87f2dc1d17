import { randomUUID } from 'node:crypto';

import { environment } from './environment';

/** Opens the dev entry, drives its fakes and reaches the server as the signed-in account. */
export class AppDriver {
  session;

  constructor(
    private page,
    private request,
  ) {}

  /** `kind` is `empty`, or `demoCopy` for a fresh account with the demo data. */
  async createAccount(kind = 'empty') {
    this.session = await this.callApi('POST', '/dev/sessions', { kind });
  }

  /** Stores operations on the server, creating an empty account first if there is none. */
  async seedRecords(...operations) {
    if (!this.session) await this.createAccount();
    const changes = [{ id: randomUUID(), updatedAt: new Date().toISOString(), operations }];
    const { results } = await this.callApi('POST', '/sync/changes', { changes });
    if (results[0].rejection) throw new Error(`The seed was rejected: ${results[0].rejection.message}`);
  }

  /** The account's records on the server, by type. */
  async fetchRecords() {
    return (await this.callApi('GET', '/sync/changes?limit=2000')).records;
  }

  async callApi(method, path, data?) {
    const headers = this.session ? { Authorization: `Bearer ${this.session.token}` } : {};
    const response = await this.request.fetch(environment.apiUrl + path, {
      method,
      data,
      headers,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? undefined : response.json();
  }

  /** Signed in when an account was created, signed out otherwise. */
  async open(path = '/', fakeSettings = {}) {
    const options = { apiBaseUrl: environment.apiUrl, isMenuHidden: true, pendingSession: this.session, fakeSettings };
    await this.page.addInitScript((json) => {
      if (location.hostname === 'localhost') localStorage['dev/options'] ??= json;
    }, JSON.stringify(options));
    await this.page.goto(path);
  }

  /** The settings last through a reload. */
  async changeFakeSettings(settings) {
    await this.page.evaluate((changes) => globalThis.wellmetPreview.changeFakeSettings(changes), settings);
  }

  async readFakeLog() {
    return this.page.evaluate(() => globalThis.wellmetPreview.controls.log);
  }
}
