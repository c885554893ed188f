import { mediaApi, mediaIdOf } from '@fault-tracker/contract';
import { Image, Skeleton, Text } from '@mantine/core';

import { useCall } from '../queries';

const SIZE = 112;

/** The thumbnail of a stored picture; it opens the picture in a new tab. */
export function StoredImage({ url, alt }: Record<'url' | 'alt', string>) {
  const link = useCall(mediaApi.link, { params: { id: mediaIdOf(url) ?? '' } });
  if (link.data) {
    return (
      <a href={link.data.url} target="_blank" rel="noreferrer">
        <Image src={link.data.url} alt={alt} w={SIZE} h={SIZE} radius="md" />
      </a>
    );
  }
  return link.error ? (
    <Text size="xs" c="dimmed" w={SIZE}>
      The picture could not be loaded.
    </Text>
  ) : (
    <Skeleton w={SIZE} h={SIZE} />
  );
}
