import sharp from 'sharp';

import { invalidFile } from '../../core/problem';

const MAX_PIXELS = 100_000_000;

// Nothing else reaches a decoder: an SVG, for one, may hold scripts.
const SIGNATURES = [
  ['image/jpeg', /^ffd8ff/],
  ['image/png', /^89504e470d0a1a0a/],
  ['image/webp', /^52494646.{8}57454250/],
] as const;

/** The content type of an image that decodes to its end; otherwise a 400. */
export async function imageTypeOf(file: Buffer): Promise<string> {
  const start = file.toString('hex', 0, 12);
  const [type] = SIGNATURES.find(([, pattern]) => pattern.test(start)) ?? [];
  if (!type) {
    throw invalidFile('file: Not a JPEG, PNG or WebP image');
  }
  try {
    await sharp(file, { failOn: 'truncated', limitInputPixels: MAX_PIXELS })
      .resize(16, 16, { fit: 'fill' })
      .raw()
      .toBuffer();
  } catch {
    const detail = 'file: The image is damaged, or larger than 100 megapixels';
    throw invalidFile(detail);
  }
  return type;
}
