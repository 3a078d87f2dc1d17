import { createFakeSecureStorage } from '@/dev/fakes/fakeSecureStorage';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';

import { aiSettingsSchema, loadAiSettings, removeAiSettings, saveAiSettings } from '../aiSettings';
import { normalizeBaseUrl } from '../baseUrl';

const SETTINGS = { baseUrl: 'https://ai.example/v1', model: 'small', key: 'secret' };

describe('normalizeBaseUrl', () => {
  it.each([
    'https://ai.example/v1',
    ' https://ai.example/v1/ ',
    'HTTPS://AI.example/v1/chat/completions',
    'https://ai.example/v1/chat/completions/',
    'ai.example/v1',
  ])('reads "%s" as the same address', (input) => {
    expect(normalizeBaseUrl(input)).toBe('https://ai.example/v1');
  });

  it.each(['localhost:11434', '127.0.0.1', '10.0.0.5', '172.31.0.5', '192.168.1.5:8080', 'studio.local', '[fd12::1]'])(
    'accepts HTTP on the private address %s',
    (host) => {
      expect(normalizeBaseUrl(`http://${host}/v1`)).toBe(`http://${host}/v1`);
    },
  );

  it.each([
    'http://ai.example/v1',
    'http://172.32.0.5',
    'http://010.0.0.5',
    'http://10.0.0.5.example',
    'http://localhost@ai.example',
    'https://user:password@ai.example',
    'https://ai.example/v1?key=secret',
    'https://ai.example:70000',
    'ftp://ai.example',
    'my provider',
    '',
  ])('refuses "%s"', (input) => {
    expect(normalizeBaseUrl(input)).toBeNull();
  });
});

describe('aiSettingsSchema', () => {
  it.each([
    [{ baseUrl: '' }, 'required'],
    [{ baseUrl: 'http://ai.example' }, 'invalidUrl'],
    [{ model: 'a'.repeat(301) }, 'tooLong'],
    [{ key: 'two words' }, 'invalidKey'],
  ])('reports case %# with its code', (fields, code) => {
    expect(() => aiSettingsSchema.validateSync({ ...SETTINGS, ...fields })).toThrow(code);
  });
});

describe('stored settings', () => {
  it('load in normalized form', async () => {
    const storage = createFakeSecureStorage(createMemoryStorage());

    await saveAiSettings(storage, { ...SETTINGS, baseUrl: 'https://ai.example/v1/', key: ' secret\n' });

    expect(await loadAiSettings(storage)).toEqual(SETTINGS);
  });

  it('are null after removal', async () => {
    const storage = createFakeSecureStorage(createMemoryStorage());
    await saveAiSettings(storage, SETTINGS);

    await removeAiSettings(storage);

    expect(await loadAiSettings(storage)).toBeNull();
  });

  it('are refused in an unknown version', async () => {
    const storage = createFakeSecureStorage(createMemoryStorage());
    await storage.setSecret('aiSettings', JSON.stringify({ version: 2, settings: SETTINGS }));

    await expect(loadAiSettings(storage)).rejects.toThrow('version');
  });
});
