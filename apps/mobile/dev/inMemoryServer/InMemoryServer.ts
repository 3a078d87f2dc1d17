import type { Account, Change, OwnCardFields, ServerFeatures, Session } from '@/lib/api/types';

import { createHttpAdapter, type MemoryRequest, Refusal } from './httpAdapter';
import { RecordLog } from './RecordLog';

interface Owner {
  account: Account;
  records: RecordLog;
  images: Map<string, unknown>;
}

type RouteHandler = (request: MemoryRequest) => unknown;

export const SIGN_IN_CODE = '246810';

function getAccount({ account, records }: Owner): Account {
  const card = records.getFields('ownCard', account.id);
  return card ? { ...account, displayName: String(card.name), hasOwnCard: true } : account;
}

/** Answers the routes that the app calls, for tests that run without PostgreSQL. */
export class InMemoryServer {
  readonly httpAdapter = createHttpAdapter(async (request) => this.handleRequest(request));
  readonly requests: MemoryRequest[] = [];
  /** Handlers that replace a route's own. The `/ai/` routes have no other: tests supply their canned JSON. */
  readonly overrides = new Map<string, RouteHandler>();
  features: ServerFeatures = { publicUrl: 'https://wellmet.example', appleClientId: null, hasWalletPass: false };
  pageSize = 500;

  private readonly ownersByEmail = new Map<string, Owner>();
  private readonly ownersByToken = new Map<string, Owner>();
  /** A pending sign-in's link token is its email address. */
  private readonly pendingEmails = new Set<string>();

  constructor(private readonly generateId: () => string) {}

  createSession(email: string): Session {
    const owner = this.ownersByEmail.get(email) ?? this.createOwner(email);
    const token = this.generateId();
    this.ownersByToken.set(token, owner);
    return { token, account: getAccount(owner) };
  }

  expireSessions(): void {
    this.ownersByToken.clear();
  }

  getRecords(token: string): RecordLog {
    return this.authenticate(token).records;
  }

  createOwnCard(token: string, fields: OwnCardFields): object | undefined {
    const owner = this.authenticate(token);
    const existingCard = owner.records.getRecord('ownCard', owner.account.id);
    return existingCard ?? this.writeOwnCard(owner, { ...fields, passSerial: this.generateId() });
  }

  /** Handles `request` without its override, so that an override can wrap the route. */
  handleRoute(request: MemoryRequest): unknown {
    switch (request.route) {
      case 'GET /features':
        return this.features;
      case 'POST /auth/magic':
        return void this.pendingEmails.add((request.body as { email: string }).email);
      case 'POST /auth/magic/redeem':
        return this.redeemMagicLink(request.body as { linkToken?: string; email?: string; code?: string });
      default:
        return this.handleOwnerRoute(request, request.token ?? '');
    }
  }

  private handleRequest(request: MemoryRequest): unknown {
    this.requests.push(request);
    const override = this.overrides.get(request.route);
    return override ? override(request) : this.handleRoute(request);
  }

  private handleOwnerRoute(request: MemoryRequest, token: string): unknown {
    const owner = this.authenticate(token);
    switch (request.route) {
      case 'POST /auth/logout':
        return void this.ownersByToken.delete(token);
      case 'GET /account':
        return getAccount(owner);
      case 'PATCH /account':
        owner.account = { ...owner.account, ...(request.body as Partial<Account>) };
        return getAccount(owner);
      case 'DELETE /account':
        return void this.ownersByEmail.delete(owner.account.email);
      case 'POST /own-card':
        return this.createOwnCard(token, request.body as OwnCardFields);
      case 'POST /own-card/link':
        return this.writeOwnCard(owner, {});
      case 'POST /sync/changes':
        return {
          results: (request.body as { changes: Change[] }).changes.map((change) => owner.records.applyChange(change)),
        };
      case 'GET /sync/changes':
        return owner.records.readPage(request.query.after, this.pageSize);
      default:
        return this.handleImageRoute(request, owner);
    }
  }

  private handleImageRoute({ route, body }: MemoryRequest, { records, images }: Owner): unknown {
    const [, method, contactId = '', fileName = ''] = /^(GET|PUT) \/contacts\/(.+)\/images\/(.+)$/.exec(route) ?? [];
    if (!method) throw new Refusal(503, 'unavailable');

    const contact = records.getFields('contact', contactId);
    if (contact === null) throw new Refusal(410, 'deleted');
    if (method === 'PUT' && contact) return void images.set(fileName, body);
    if (!contact || !images.has(fileName)) throw new Refusal(404, 'not_found');
    return images.get(fileName);
  }

  private redeemMagicLink({ linkToken, email, code }: { linkToken?: string; email?: string; code?: string }): Session {
    const pendingEmail = linkToken ?? (code === SIGN_IN_CODE ? email : undefined);
    if (!pendingEmail || !this.pendingEmails.delete(pendingEmail)) throw new Refusal(400, 'invalid_code');
    return this.createSession(pendingEmail);
  }

  private writeOwnCard({ account, records }: Owner, fields: object): object | undefined {
    records.writeRecord('ownCard', account.id, { ...fields, slug: this.generateId().slice(0, 8) });
    return records.getRecord('ownCard', account.id);
  }

  private createOwner(email: string): Owner {
    const account: Account = {
      id: this.generateId(),
      email,
      displayName: '',
      locale: 'en',
      requiresOwnKey: false,
      hasOwnCard: false,
      createdAt: new Date().toISOString(),
    };
    const owner = { account, records: new RecordLog(), images: new Map() };
    this.ownersByEmail.set(email, owner);
    return owner;
  }

  private authenticate(token: string): Owner {
    const owner = this.ownersByToken.get(token);
    if (!owner || this.ownersByEmail.get(owner.account.email) !== owner) throw new Refusal(401, 'unauthorized');
    return owner;
  }
}
