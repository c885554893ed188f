import { mediaApi } from '@fault-tracker/contract';
import sharp from 'sharp';

import { formOf } from '../support';

export const imageOf = (format = 'jpeg') =>
  sharp({
    create: {
      width: 200,
      height: 200,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
    .toFormat(format)
    .toBuffer();

export async function uploadPhoto(user, file?: Buffer) {
  const form = formOf(file ?? (await imageOf()));
  return (await user.call(mediaApi.upload, { form })).url;
}
