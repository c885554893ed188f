import {
  assetAdminApi,
  assetDetailsSchema,
  type PlacedAsset,
} from '@fault-tracker/contract/admin';
import { NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { pickBy } from 'es-toolkit';
import * as z from 'zod';

import { call } from '../../core/api';
import { changedFields } from '../../core/changes';
import { FormDialog } from '../../core/components/form-dialog';
import { NumberField } from '../../core/components/number-field';
import {
  ASSET_TYPE_LABELS,
  optionsOf,
  TRACK_SIDE_LABELS,
} from '../../core/format';
import { useSchemaForm } from '../../core/forms';
import { useWrite } from '../../core/queries';
import { LandmarkPhotos, usePhotoIsUploading } from './landmark-photos';

const NO_ACCESS_POINT = { lat: null, lng: null };

// Both access fields empty means that there is no access point.
const formSchema = assetDetailsSchema.extend({
  accessPoint: z.preprocess(
    ({ lat, lng }: Record<'lat' | 'lng', number | null>) =>
      lat === null && lng === null ? null : { lat, lng },
    assetDetailsSchema.shape.accessPoint,
  ),
});

export function AssetDialog(props: {
  asset: PlacedAsset;
  onClose: () => void;
}) {
  const { asset, onClose } = props;
  const form = useSchemaForm(formSchema, {
    ...asset,
    accessPoint: asset.accessPoint ?? NO_ACCESS_POINT,
  });
  const uploading = usePhotoIsUploading();
  const save = useWrite(
    () => {
      // What was not edited is left out, as a colleague or an import may have changed it.
      const edited = changedFields(form.getInitialValues(), form.values);
      const body = pickBy(
        formSchema.parse(form.values),
        (_, field) => field in edited,
      );
      return call(assetAdminApi.update, { params: { id: asset.id }, body });
    },
    { done: 'The asset is saved.', onSuccess: onClose, inlineError: true },
  );

  return (
    <FormDialog
      title={`Edit ${asset.name}`}
      submitLabel="Save"
      dirty={form.isDirty()}
      write={{ ...save, isPending: save.isPending || uploading }}
      onSubmit={form.onSubmit(() => save.mutate())}
      onClose={onClose}
    >
      <Text c="dimmed">
        {asset.id} · {asset.place}
      </Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label="Name" {...form.getInputProps('name')} />
        <NativeSelect
          label="Type"
          data={optionsOf(ASSET_TYPE_LABELS)}
          {...form.getInputProps('type')}
        />
        <NumberField label="Latitude" {...form.getInputProps('lat')} />
        <NumberField label="Longitude" {...form.getInputProps('lng')} />
        <NumberField label="Kilometre post" {...form.getInputProps('kmPost')} />
        <NativeSelect
          label="Side of the track"
          data={optionsOf(TRACK_SIDE_LABELS)}
          {...form.getInputProps('trackSide')}
        />
        <NumberField
          label="Access point latitude"
          {...form.getInputProps('accessPoint.lat')}
        />
        <NumberField
          label="Access point longitude"
          {...form.getInputProps('accessPoint.lng')}
        />
      </SimpleGrid>
      <LandmarkPhotos
        urls={form.values.guidePhotos}
        onChange={(change) => form.setFieldValue('guidePhotos', change)}
      />
    </FormDialog>
  );
}
