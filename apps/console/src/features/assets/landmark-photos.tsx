import { MAX_LANDMARK_PHOTOS } from '@fault-tracker/contract/admin';
import { Group, Input, Stack } from '@mantine/core';
import { useIsMutating, useMutation } from '@tanstack/react-query';

import { PickFileButton } from '../../core/components/pick-file-button';
import { RowButton } from '../../core/components/row-button';
import { StoredImage } from '../../core/components/stored-image';
import { PHOTO_TYPES, uploadPhoto } from '../../core/files';

const UPLOAD = { mutationKey: ['landmark-photo'] };

export const usePhotoIsUploading = () => useIsMutating(UPLOAD) > 0;

interface Props {
  urls: string[];
  onChange: (change: (urls: string[]) => string[]) => void;
}

export function LandmarkPhotos({ urls, onChange }: Props) {
  const upload = useMutation({
    ...UPLOAD,
    mutationFn: uploadPhoto,
    onSuccess: (url) => onChange((now) => [...new Set([...now, url])]),
  });
  return (
    <Input.Wrapper
      label="Landmark photos"
      description={`In walking order from the access point; up to ${MAX_LANDMARK_PHOTOS}.`}
      error={upload.error?.message}
    >
      <Group my="xs" align="start">
        {urls.map((url, index) => (
          <Stack key={url} gap={4}>
            <StoredImage url={url} alt={`Landmark ${index + 1}`} />
            <RowButton
              color="red"
              onClick={() =>
                onChange((now) => now.filter((kept) => kept !== url))
              }
            >
              Remove
            </RowButton>
          </Stack>
        ))}
        <PickFileButton
          variant="default"
          accept={PHOTO_TYPES}
          disabled={urls.length >= MAX_LANDMARK_PHOTOS}
          loading={upload.isPending}
          onPick={upload.mutate}
        >
          Add a photo
        </PickFileButton>
      </Group>
    </Input.Wrapper>
  );
}
