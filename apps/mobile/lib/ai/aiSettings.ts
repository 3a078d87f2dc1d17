import { number, object, type ObjectSchema, string } from 'yup';

import type { SecureStorage } from '../device/secureStorage';
import { LIMITS } from '../limits';
import { normalizeBaseUrl } from './baseUrl';

export interface AiSettings {
  baseUrl: string;
  model: string;
  key: string;
}

const STORAGE_VERSION = 1;

/** The key travels in an HTTP header. */
const PRINTABLE_ASCII = /^[!-~]*$/;

/** The messages are codes for the form to translate: `required`, `tooLong`, `invalidUrl` and `invalidKey`. */
const fieldSchema = string().trim().required('required').max(LIMITS.lineLength, 'tooLong');

export const aiSettingsSchema: ObjectSchema<AiSettings> = object({
  baseUrl: fieldSchema
    .transform((url: string) => normalizeBaseUrl(url) ?? url)
    .test('baseUrl', 'invalidUrl', (url) => !url || normalizeBaseUrl(url) !== null),
  model: fieldSchema,
  key: fieldSchema.matches(PRINTABLE_ASCII, 'invalidKey'),
});

const storedSettingsSchema = object({
  version: number().required().oneOf([STORAGE_VERSION]),
  settings: aiSettingsSchema,
});

/** Returns null when no key is stored. Rejects when the stored value cannot be read, which is not the same. */
export async function loadAiSettings(secureStorage: SecureStorage): Promise<AiSettings | null> {
  const stored = await secureStorage.getSecret('aiSettings');
  return stored === null ? null : storedSettingsSchema.validateSync(JSON.parse(stored)).settings;
}

export async function saveAiSettings(secureStorage: SecureStorage, settings: AiSettings): Promise<void> {
  const stored = { version: STORAGE_VERSION, settings: aiSettingsSchema.validateSync(settings) };
  await secureStorage.setSecret('aiSettings', JSON.stringify(stored));
}

export function removeAiSettings(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeSecret('aiSettings');
}
