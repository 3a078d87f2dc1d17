export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The original value; Apple received its SHA-256 hash in hexadecimal. */
  nonce: string;
  /** Apple sends the name on the first authorization only. */
  displayName: string | null;
}

export interface AppleAuthorizer {
  /** Runs the browser step. Resolves to null when the user cancels. */
  requestCredential(options: { clientId: string; callbackUrl: string }): Promise<AppleCredential | null>;
}
