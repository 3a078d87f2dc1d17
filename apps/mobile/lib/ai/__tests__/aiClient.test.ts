import { createFakeSecureStorage } from '@/dev/fakes/fakeSecureStorage';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { ApiError } from '@/lib/api/ApiError';

import { createAiClient } from '../aiClient';
import { saveAiSettings } from '../aiSettings';

const FEEDBACK = { text: 'more colors', locale: 'en' } as const;

function createClient({ isOwnKeyRequired = false } = {}) {
  const requestServer = jest.fn().mockResolvedValue({ route: 'primary', output: { draft: 'From the server' } });
  const secureStorage = createFakeSecureStorage(createMemoryStorage());
  const api = {
    extractCapture: requestServer,
    interpretMessage: requestServer,
    selectContacts: requestServer,
    draftFeedback: requestServer,
  };
  const client = createAiClient({ api, secureStorage, isOwnKeyRequired: () => isOwnKeyRequired });
  return { client, requestServer, secureStorage };
}

async function createClientWithKey(providerStatus: number) {
  const body = JSON.stringify({ choices: [{ message: { content: '{"draft":"From the own provider"}' } }] });
  const requestProvider = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(body, { status: providerStatus }));
  const context = createClient();
  await saveAiSettings(context.secureStorage, { baseUrl: 'https://ai.example/v1', model: 'small', key: 'secret' });
  return { ...context, requestProvider };
}

afterEach(() => jest.restoreAllMocks());

describe('without a key', () => {
  it("returns the server's response", async () => {
    const { client } = createClient();

    expect(await client.draftFeedback(FEEDBACK)).toEqual({ route: 'primary', output: { draft: 'From the server' } });
  });

  it.each([
    ['network', 'offline'],
    ['timeout', 'timeout'],
    ['rate_limited', 'rateLimited'],
    ['unauthorized', 'unauthorized'],
    ['own_key_required', 'ownKeyRequired'],
    ['internal', 'unavailable'],
  ] as const)('reports %s as %s', async (code, kind) => {
    const { client, requestServer } = createClient();
    requestServer.mockRejectedValue(new ApiError(code, code));

    await expect(client.draftFeedback(FEEDBACK)).rejects.toMatchObject({ kind });
  });

  it('sends nothing when the account requires a key', async () => {
    const { client, requestServer } = createClient({ isOwnKeyRequired: true });

    await expect(client.draftFeedback(FEEDBACK)).rejects.toMatchObject({ kind: 'ownKeyRequired' });
    expect(requestServer).not.toHaveBeenCalled();
  });
});

describe('with a key', () => {
  it("returns the own provider's output", async () => {
    const { client } = await createClientWithKey(200);

    expect(await client.draftFeedback(FEEDBACK)).toEqual({
      route: 'ownKey',
      output: { draft: 'From the own provider' },
    });
  });

  it('does not fall back to the server', async () => {
    const { client, requestServer } = await createClientWithKey(401);

    await expect(client.draftFeedback(FEEDBACK)).rejects.toMatchObject({ kind: 'ownProviderFailed' });
    expect(requestServer).not.toHaveBeenCalled();
  });

  it('passes the redirect mode to fetch itself', async () => {
    const { client, requestProvider } = await createClientWithKey(200);

    await client.draftFeedback(FEEDBACK);

    expect(requestProvider.mock.calls[0]?.[1]).toMatchObject({ redirect: 'manual' });
  });

  it('sends nothing when the stored settings are unreadable', async () => {
    const { client, requestServer, secureStorage } = createClient();
    await secureStorage.setSecret('aiSettings', '{');

    await expect(client.draftFeedback(FEEDBACK)).rejects.toMatchObject({ kind: 'ownProviderFailed' });
    expect(requestServer).not.toHaveBeenCalled();
  });
});
