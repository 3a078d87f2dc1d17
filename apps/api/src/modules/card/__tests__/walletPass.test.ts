import { createHash, verify } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import forge from 'node-forge';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createSelfSignedPassOptions } from '../../../../dev/passCertificate';
import { createCardOwner } from '../../../../test/ownCard';
import { startTestServer } from '../../../../test/testServer';
import { createPassSigner } from '../../../gateways/passSigner';

const passOptions = createSelfSignedPassOptions();
const server = await startTestServer({ dependencies: { passSigner: createPassSigner(passOptions) } });

async function createPassPath(owner) {
  const { body } = await owner.client.post('/own-card/pass-link').expect(200);
  return body.url.replace('https://wellmet.example', '');
}

async function downloadPass(owner) {
  const { body } = await server.client
    .get(await createPassPath(owner))
    .responseType('blob')
    .expect('Content-Type', 'application/vnd.apple.pkpass');
  const files = unzipSync(body);
  return { files, definition: JSON.parse(strFromU8(files['pass.json'])) };
}

/** Reads the signer of a PKCS#7 structure. node-forge only decodes here; node:crypto verifies. */
function decodeSigner(pkcs7) {
  const { asn1, pki } = forge;
  const signedData = asn1.fromDer(Buffer.from(pkcs7).toString('binary')).value[1].value[0];
  const [, , , attributes, , signature] = signedData.value.at(-1).value[0].value;
  const digest = attributes.value.find(({ value }) => asn1.derToOid(value[0].value) === pki.oids.messageDigest);
  const attributeSet = asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SET, true, attributes.value);
  return {
    messageDigest: forge.util.bytesToHex(digest.value[1].value[0].value),
    signedBytes: Buffer.from(asn1.toDer(attributeSet).getBytes(), 'binary'),
    signature: Buffer.from(signature.value, 'binary'),
  };
}

function hashFile(content) {
  return createHash('sha1').update(content).digest('hex');
}

describe('the wallet pass', () => {
  it('is announced in the features', async () => {
    expect((await server.client.get('/features')).body.hasWalletPass).toBe(true);
  });

  it('holds the card fields and the link as a QR code', async () => {
    const owner = await createCardOwner(server, { role: null });

    const { definition } = await downloadPass(owner);

    expect(definition).toMatchObject({
      barcodes: [{ format: 'PKBarcodeFormatQR', message: `https://wellmet.example${owner.cardPath}` }],
      generic: { primaryFields: [{ value: 'Mara Lindqvist' }], secondaryFields: [{ value: 'Northlight Studio' }] },
    });
  });

  it('keeps its serial number when the link is replaced', async () => {
    const owner = await createCardOwner(server);
    await owner.client.post('/own-card/link').expect(200);

    expect((await downloadPass(owner)).definition.serialNumber).toBe(owner.card.passSerial);
  });

  it('has the icon and the logo in three scales', async () => {
    const { files } = await downloadPass(await createCardOwner(server));

    const names = ['icon', 'icon@2x', 'icon@3x', 'logo', 'logo@2x', 'logo@3x'];
    const images = await Promise.all(names.map((name) => sharp(files[`${name}.png`]).metadata()));
    expect(images.map(({ width }) => width)).toEqual([29, 58, 87, 32, 64, 96]);
  });

  it('lists every file with its hash in the manifest', async () => {
    const { files } = await downloadPass(await createCardOwner(server));

    const contentNames = Object.keys(files).filter((name) => name !== 'manifest.json' && name !== 'signature');
    const expectedManifest = Object.fromEntries(contentNames.map((name) => [name, hashFile(files[name])]));
    expect(JSON.parse(strFromU8(files['manifest.json']))).toEqual(expectedManifest);
  });

  it('signs the manifest with the configured certificate', async () => {
    const { files } = await downloadPass(await createCardOwner(server));

    const { messageDigest, signedBytes, signature } = decodeSigner(files.signature);

    expect(messageDigest).toBe(hashFile(files['manifest.json']));
    expect(verify('sha1', signedBytes, passOptions.certificates.signerCert, signature)).toBe(true);
  });
});

describe('the pass link', () => {
  it('expires after 5 minutes', async () => {
    const passPath = await createPassPath(await createCardOwner(server));

    server.advanceClock(5 * 60_000);

    expect((await server.client.get(passPath).expect(404)).text).toContain('This link has expired');
  });

  it('serves nothing without its token', async () => {
    const passPath = await createPassPath(await createCardOwner(server));

    await server.client.get(passPath.split('?')[0]).expect(404);
  });

  it('requires an own card', async () => {
    const user = await server.signIn();

    await user.client.post('/own-card/pass-link').expect(404);
  });
});
