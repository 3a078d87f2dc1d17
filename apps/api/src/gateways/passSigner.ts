import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PKPass } from 'passkit-generator';

import { ASSETS_DIRECTORY } from '../paths';

const IMAGE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'pass');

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

/** Certificates and the key are in PEM format. */
export interface PassSignerOptions {
  passTypeId: string;
  teamId: string;
  certificate: string;
  privateKey: string;
  wwdrCertificate: string;
}

export function createPassSigner(options: PassSignerOptions): PassSigner {
  const certificates = {
    wwdr: options.wwdrCertificate,
    signerCert: options.certificate,
    signerKey: options.privateKey,
  };
  const images = Object.fromEntries(
    readdirSync(IMAGE_DIRECTORY).map((fileName) => [fileName, readFileSync(path.join(IMAGE_DIRECTORY, fileName))]),
  );

  return {
    signPass({ serialNumber, description, barcodeUrl, primaryFields, secondaryFields, backFields }) {
      const definition = {
        formatVersion: 1,
        passTypeIdentifier: options.passTypeId,
        teamIdentifier: options.teamId,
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
