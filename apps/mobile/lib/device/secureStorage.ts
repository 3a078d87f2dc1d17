export const SECRET_NAMES = ['sessionToken', 'aiSettings'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

/** Keychain or Keystore values. None survives a reinstallation. */
export interface SecureStorage {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}
