import { PHOTO_LIMITS } from '@fault-tracker/contract';
import PQueue from 'p-queue';
import sharp, { type Metadata } from 'sharp';

import { invalidFile, ProblemError } from '../../core/problem';

const MAX_WAITING = 100;

// One image at a time and no cache bound the memory that decoding takes.
const decoding = new PQueue({ concurrency: 1 });
sharp.cache(false);

// Nothing else reaches a decoder: an SVG, for one, may hold scripts.
const SIGNATURES = [
  ['image/jpeg', /^ffd8ff/],
  ['image/png', /^89504e470d0a1a0a/],
  ['image/webp', /^52494646.{8}57454250/],
] as const;

function refuseAsDamaged(): never {
  throw invalidFile('file: The image is damaged');
}

function requireWithinLimits({
  width,
  height,
  format,
  isProgressive,
}: Metadata) {
  const { side, megapixels, wholeMegapixels } = PHOTO_LIMITS;
  const limit =
    isProgressive || format === 'webp' ? wholeMegapixels : megapixels;
  if (width * height <= limit * 1e6 && Math.max(width, height) <= side) return;
  throw new ProblemError(
    'too_large',
    `file: The image has ${width} × ${height} pixels. Scale it down to at most ${limit} megapixels, and ${side} pixels a side.`,
  );
}

/** The content type of an image within the limits that decodes to its end. */
export async function imageTypeOf(file: Buffer): Promise<string> {
  const start = file.toString('hex', 0, 12);
  const [type] = SIGNATURES.find(([, pattern]) => pattern.test(start)) ?? [];
  if (!type) {
    throw invalidFile('file: Not a JPEG, PNG or WebP image');
  }
  const image = sharp(file, { failOn: 'truncated', limitInputPixels: false });
  requireWithinLimits(await image.metadata().catch(refuseAsDamaged));
  if (decoding.size >= MAX_WAITING) {
    throw new ProblemError(
      'rate_limited',
      'The server is checking other photos. Try again in a minute.',
    );
  }
  await decoding
    .add(() => image.resize(16, 16, { fit: 'fill' }).raw().toBuffer())
    .catch(refuseAsDamaged);
  return type;
}
