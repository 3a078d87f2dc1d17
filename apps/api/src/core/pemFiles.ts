import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** Maps a path to the file's content, so that a wrong file stops the start instead of a user's request. */
function createPemFileSchema(description: string, parsePem: (pem: string) => unknown): z.ZodType<string> {
  return z.string().transform((path, context) => {
    try {
      const pem = readFileSync(path, 'utf8');
      parsePem(pem);
      return pem;
    } catch {
      context.addIssue(`${path} must be a readable ${description} in PEM format`);
      return z.NEVER;
    }
  });
}

export const certificateFileSchema = createPemFileSchema('certificate', (pem) => new X509Certificate(pem));
export const privateKeyFileSchema = createPemFileSchema('unencrypted private key', createPrivateKey);
