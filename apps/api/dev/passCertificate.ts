import { generateKeyPairSync } from 'node:crypto';

import forge from 'node-forge';

import type { PassSignerOptions } from '../src/gateways/passSigner';

const VALIDITY_MS = 30 * 24 * 60 * 60 * 1000;

/** Passes signed with this certificate are well-formed, but Apple Wallet does not trust them. */
export function createSelfSignedPassOptions(): PassSignerOptions {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: 'Wellmet development' }];

  const certificate = forge.pki.createCertificate();
  certificate.serialNumber = '01';
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = new Date(Date.now() + VALIDITY_MS);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  const certificatePem = forge.pki.certificateToPem(certificate);

  return {
    passTypeId: 'pass.example.wellmet',
    teamId: 'DEVELOPMENT',
    certificates: { signerCert: certificatePem, signerKey: privateKey, wwdr: certificatePem },
  };
}
