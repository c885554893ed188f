import { MAX_PHOTO_BYTES, mediaApi, mediaIdOf } from '@fault-tracker/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { formOf, newOrganisation } from '../support';
import { imageOf, uploadPhoto } from './photos';

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

test.each(['jpeg', 'png', 'webp'])(
  'a %s comes back as it was',
  async (type) => {
    const { maintainer, colleague } = await newOrganisation();
    const file = await imageOf(type);
    const response = await colleague.request(
      await uploadPhoto(maintainer, file),
    );
    expect(response.headers.get('content-type')).toBe(`image/${type}`);
    expect((await bytesOf(response)).equals(file)).toBe(true);
  },
);

test('what is not a whole image of up to 10 MB is refused', async () => {
  const { maintainer } = await newOrganisation();
  const [jpeg, png] = [await imageOf(), await imageOf('png')];
  const padded = (size) => Buffer.concat([jpeg], size);
  for (const [file, expected] of [
    ['', 400],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400],
    [jpeg.subarray(0, jpeg.length / 2), 400],
    [png.subarray(0, png.length / 2), 400],
    [padded(MAX_PHOTO_BYTES + 1), 413],
    [padded(MAX_PHOTO_BYTES), 200],
  ]) {
    const form = formOf(file, {}, 'photo.jpg');
    const { status } = await maintainer.send(mediaApi.upload, { form });
    expect(status).toBe(expected);
  }
});

test('a file is read only within its organisation', async () => {
  const { maintainer, anonymous } = await newOrganisation();
  const stranger = (await newOrganisation()).manager;
  const url = await uploadPhoto(maintainer);
  expect((await anonymous.request(url)).status).toBe(401);
  expect((await stranger.request(url)).status).toBe(404);
  expect((await stranger.request(`${url}/link`)).status).toBe(404);
});

test('a link opens one file, in ranges, until it expires', async () => {
  const { maintainer, anonymous } = await newOrganisation();
  const file = await imageOf();
  const url = await uploadPhoto(maintainer, file);
  const link = await maintainer.call(mediaApi.link, {
    params: { id: mediaIdOf(url) },
  });

  const range = (bytes) =>
    anonymous.request(link.url, { headers: { range: `bytes=${bytes}` } });
  const part = await range('10-19');
  expect(part.status).toBe(206);
  expect(await bytesOf(part)).toEqual(file.subarray(10, 20));
  expect((await range('9999999-')).status).toBe(416);

  const other = link.url.replace(url, await uploadPhoto(maintainer));
  expect((await anonymous.request(other)).status).toBe(401);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(link.expiresAt) });
  onTestFinished(() => void vi.useRealTimers());
  expect((await anonymous.request(link.url)).status).toBe(401);
});

test.each([
  [5001, 5000, 'png', { progressive: true }, '25 megapixels'],
  [20_001, 1, 'png', {}, '20000 pixels'],
  [5001, 5000, 'jpeg', {}, undefined],
])(
  'an image of %i × %i as %s %o meets its limit',
  async (width, height, format, options, limit) => {
    const { maintainer } = await newOrganisation();
    const file = await sharp({
      create: { width, height, channels: 3, background: 'grey' },
    })
      .toFormat(format, options)
      .toBuffer();
    const { body } = await maintainer.send(mediaApi.upload, {
      form: formOf(file),
    });
    expect(body).toMatchObject(
      limit
        ? { code: 'too_large', detail: expect.stringContaining(limit) }
        : { url: expect.any(String) },
    );
  },
);
