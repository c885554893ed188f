import {
  documentsApi,
  mediaIdOf,
  type NodeDraft,
} from '@fault-tracker/contract';
import { Autocomplete, Group, NativeSelect } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';

import { PickFileButton } from '../../core/components/pick-file-button';
import { RowButton } from '../../core/components/row-button';
import { StoredImage } from '../../core/components/stored-image';
import { PHOTO_TYPES, uploadPhoto } from '../../core/files';
import { optionsOf } from '../../core/format';
import { useAll } from '../../core/queries';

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
  const documents = useAll(documentsApi.list).data ?? [];
  const videos = new Map(
    documents
      .filter(({ kind }) => kind === 'video')
      .map(({ url, title }) => [url, title]),
  );

  if (mediaUrl && mediaIdOf(mediaUrl) && mediaKind === 'picture') {
    return (
      <Group>
        <StoredImage url={mediaUrl} alt="The step's picture" />
        <RowButton color="red" onClick={() => onChange({ mediaUrl: null })}>
          Remove the picture
        </RowButton>
      </Group>
    );
  }
  return (
    <Group align="end" gap="xs">
      <Autocomplete
        flex="1 1 12rem"
        label="Picture or video (optional)"
        placeholder="An address, or a video from Documents"
        data={[...videos.keys()]}
        renderOption={({ option }) => videos.get(option.value)}
        inputWrapperOrder={['label', 'error', 'input']}
        value={mediaUrl ?? ''}
        error={error ?? upload.error?.message}
        onChange={(url) =>
          onChange({
            mediaUrl: url,
            mediaKind: videos.has(url) ? 'video' : mediaKind,
          })
        }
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
