import sharp from 'sharp';

import { HttpError } from '../../core/errors';

const MAX_SIDE_PIXELS = 1600;
const MAX_INPUT_PIXELS = 50_000_000;

/** Checked before sharp sees the content, because sharp would also parse SVG, TIFF and other formats. */
const ALLOWED_SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** Re-encodes a JPEG or PNG as an upright JPEG. sharp writes no metadata, so the photo's location is dropped. */
export async function encodeCardImage(content: Buffer): Promise<Buffer> {
  if (!ALLOWED_SIGNATURES.some((signature) => content.subarray(0, signature.length).equals(signature))) {
    throw new HttpError('unsupported_media_type', 'body: must be a JPEG or PNG image', 'body');
  }

  try {
    return await sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch {
    throw new HttpError('invalid_request', `body: the image is damaged or exceeds ${MAX_INPUT_PIXELS} pixels`, 'body');
  }
}
