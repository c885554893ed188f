import { mediaIdOf, type NodeDraft } from '@fault-tracker/contract';
import { Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';

import { PickFileButton } from '../../core/components/pick-file-button';
import { StoredImage } from '../../core/components/stored-image';
import { PHOTO_TYPES, uploadPhoto } from '../../core/files';
import { optionsOf } from '../../core/format';

interface Props {
  node: NodeDraft;
  error: string | undefined;
  onChange: (fields: Partial<NodeDraft>) => void;
}

export function StepMedia({
  node: { mediaUrl, mediaKind },
  error,
  onChange,
}: Props) {
  const upload = useMutation({
    mutationFn: uploadPhoto,
    onSuccess: (url) => onChange({ mediaUrl: url, mediaKind: 'picture' }),
  });

  if (mediaUrl && mediaIdOf(mediaUrl) && mediaKind === 'picture') {
    return (
      <Group>
        <StoredImage url={mediaUrl} alt="The step's picture" />
        <Button
          variant="subtle"
          color="red"
          size="xs"
          onClick={() => onChange({ mediaUrl: null })}
        >
          Remove the picture
        </Button>
      </Group>
    );
  }
  return (
    <Group align="end" gap="xs">
      <TextInput
        flex="1 1 12rem"
        label="Picture or video (optional)"
        placeholder="https://"
        inputWrapperOrder={['label', 'error', 'input']}
        value={mediaUrl ?? ''}
        error={error ?? upload.error?.message}
        onChange={(event) => onChange({ mediaUrl: event.target.value })}
      />
      {mediaUrl ? (
        <NativeSelect
          aria-label="Kind of media"
          data={optionsOf({ picture: 'Picture', video: 'Video' })}
          value={mediaKind}
          onChange={(event) =>
            onChange({
              mediaKind: event.target.value as NodeDraft['mediaKind'],
            })
          }
        />
      ) : (
        <PickFileButton
          variant="default"
          accept={PHOTO_TYPES}
          loading={upload.isPending}
          onPick={upload.mutate}
        >
          Upload a picture
        </PickFileButton>
      )}
    </Group>
  );
}
