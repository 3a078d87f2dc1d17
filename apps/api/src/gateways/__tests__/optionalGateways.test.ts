import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { createSelfSignedPassOptions } from '../../../dev/passCertificate';
import { loadAppleGateway } from '../apple';
import { loadPassSigner } from '../passSigner';

const directory = mkdtempSync(join(tmpdir(), 'wellmet-certificates-'));
afterAll(() => rmSync(directory, { recursive: true }));

const certificatePath = join(directory, 'certificate.pem');
const keyPath = join(directory, 'key.pem');
const { certificates } = createSelfSignedPassOptions();
writeFileSync(certificatePath, certificates.signerCert);
writeFileSync(keyPath, certificates.signerKey);

const WALLET_ENVIRONMENT = {
  WALLET_PASS_TYPE_ID: 'pass.example.wellmet',
  WALLET_TEAM_ID: 'TEAM123456',
  WALLET_CERTIFICATE_FILE: certificatePath,
  WALLET_PRIVATE_KEY_FILE: keyPath,
  WALLET_WWDR_CERTIFICATE_FILE: certificatePath,
};

describe('loading optional gateways', () => {
  it('loads none from empty variables', () => {
    expect(loadAppleGateway({ APPLE_CLIENT_ID: '' })).toBeUndefined();
    expect(loadPassSigner({ WALLET_TEAM_ID: '' })).toBeUndefined();
  });

  it('names a missing variable of a partial configuration', () => {
    expect(() => loadAppleGateway({ APPLE_CLIENT_ID: 'com.example.signin' })).toThrow('APPLE_KEY_ID: is required');
  });

  it('names a variable whose file has the wrong content', () => {
    const environment = { ...WALLET_ENVIRONMENT, WALLET_CERTIFICATE_FILE: keyPath };

    expect(() => loadPassSigner(environment)).toThrow(`WALLET_CERTIFICATE_FILE: ${keyPath} must be`);
  });

  it('loads a pass signer that signs with the files', () => {
    const fields = { primaryFields: [], secondaryFields: [], backFields: [] };
    const content = { ...fields, serialNumber: '1', description: 'Card', barcodeUrl: 'https://wellmet.example' };

    expect(loadPassSigner(WALLET_ENVIRONMENT).signPass(content).includes('Wellmet development')).toBe(true);
  });
});
