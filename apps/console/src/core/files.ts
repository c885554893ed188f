import { MAX_PHOTO_BYTES, mediaApi } from '@fault-tracker/contract';

import { call } from './api';
import { formatMegabytes } from './format';

export const PHOTO_TYPES = 'image/jpeg,image/png,image/webp';

/** Throws for a file that the server would refuse, before it is sent. */
export function assertFits(file: File, maxBytes: number) {
  if (file.size > maxBytes) {
    throw new Error(
      `${file.name} is larger than ${formatMegabytes(maxBytes)}.`,
    );
  }
}

export async function uploadPhoto(file: File): Promise<string> {
  assertFits(file, MAX_PHOTO_BYTES);
  return (await call(mediaApi.upload, { upload: { file } })).url;
}

export async function readJson(file: File, maxBytes: number): Promise<unknown> {
  assertFits(file, maxBytes);
  try {
    return JSON.parse(await file.text()) as unknown;
  } catch (cause) {
    throw new Error(`${file.name} is not a JSON file.`, { cause });
  }
}

export function downloadJson(name: string, content: unknown) {
  const json = JSON.stringify(content, null, 2);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([json], { type: 'application/json' }),
  );
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
