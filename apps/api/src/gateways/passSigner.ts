import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PKPass } from 'passkit-generator';
import { z } from 'zod';

import { type Environment, parseOptionalEnvironment } from '../core/config';
import { certificateFileSchema, privateKeyFileSchema } from '../core/pemFiles';
import { resolvePackagePath } from '../paths';

const IMAGE_DIRECTORY = resolvePackagePath('assets/pass');

interface PassField {
  key: string;
  label?: string;
  value: string;
}

export interface PassContent {
  serialNumber: string;
  description: string;
  barcodeUrl: string;
  primaryFields: PassField[];
  secondaryFields: PassField[];
  backFields: PassField[];
}

export interface PassSigner {
  /** Returns a `.pkpass` file. */
  signPass(content: PassContent): Buffer;
}

const walletEnvironmentSchema = z.object({
  WALLET_PASS_TYPE_ID: z.string(),
  WALLET_TEAM_ID: z.string(),
  WALLET_CERTIFICATE_FILE: certificateFileSchema,
  WALLET_PRIVATE_KEY_FILE: privateKeyFileSchema,
  WALLET_WWDR_CERTIFICATE_FILE: certificateFileSchema,
});

/** Certificates and the key are in PEM format. */
export interface PassSignerOptions {
  passTypeId: string;
  teamId: string;
  certificates: { signerCert: string; signerKey: string; wwdr: string };
}

export function createPassSigner({ passTypeId, teamId, certificates }: PassSignerOptions): PassSigner {
  const images = Object.fromEntries(
    readdirSync(IMAGE_DIRECTORY).map((fileName) => [fileName, readFileSync(path.join(IMAGE_DIRECTORY, fileName))]),
  );

  return {
    signPass({ serialNumber, description, barcodeUrl, primaryFields, secondaryFields, backFields }) {
      const definition = {
        formatVersion: 1,
        passTypeIdentifier: passTypeId,
        teamIdentifier: teamId,
        serialNumber,
        description,
        organizationName: 'Wellmet',
        logoText: 'Wellmet',
        backgroundColor: 'rgb(11, 107, 98)',
        foregroundColor: 'rgb(255, 255, 255)',
        labelColor: 'rgb(191, 232, 224)',
        barcodes: [{ format: 'PKBarcodeFormatQR', message: barcodeUrl, messageEncoding: 'iso-8859-1' }],
        generic: { primaryFields, secondaryFields, backFields },
      };
      const files = { ...images, 'pass.json': Buffer.from(JSON.stringify(definition)) };
      return new PKPass(files, certificates).getAsBuffer();
    },
  };
}

/** Returns undefined when `environment` holds no wallet variable. */
export function loadPassSigner(environment: Environment): PassSigner | undefined {
  const variables = parseOptionalEnvironment(walletEnvironmentSchema, environment);
  if (!variables) return undefined;

  return createPassSigner({
    passTypeId: variables.WALLET_PASS_TYPE_ID,
    teamId: variables.WALLET_TEAM_ID,
    certificates: {
      signerCert: variables.WALLET_CERTIFICATE_FILE,
      signerKey: variables.WALLET_PRIVATE_KEY_FILE,
      wwdr: variables.WALLET_WWDR_CERTIFICATE_FILE,
    },
  });
}
