import type { EquipmentDocument } from '@fault-tracker/contract';
import {
  documentAdminApi,
  documentDetailsSchema,
  type DocumentLink,
  documentLinkSchema,
  MAX_DOCUMENT_BYTES,
} from '@fault-tracker/contract/admin';
import {
  FileInput,
  NativeSelect,
  Progress,
  SegmentedControl,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import { useState } from 'react';
import * as z from 'zod';

import { call } from '../../core/api';
import { FormDialog } from '../../core/components/form-dialog';
import { assertFits } from '../../core/files';
import {
  ASSET_TYPE_LABELS,
  formatMegabytes,
  optionsOf,
} from '../../core/format';
import { useSchemaForm } from '../../core/forms';
import { useLanguageOptions } from '../../core/languages';
import { useWrite } from '../../core/queries';

export const KIND_LABELS = { pdf: 'PDF', video: 'Video' };

const SCHEMAS = {
  upload: documentDetailsSchema.extend({ file: z.file() }),
  link: documentLinkSchema,
  edit: documentDetailsSchema,
};
type Mode = keyof typeof SCHEMAS;
type Values = DocumentLink & { file: File | null };

interface Props {
  existing?: EquipmentDocument;
  onClose: () => void;
}

export function DocumentDialog({ existing, onClose }: Props) {
  const [mode, setMode] = useState<Mode>(existing ? 'edit' : 'upload');
  const [sent, setSent] = useState(0);
  const languages = useLanguageOptions(
    ...(existing ? [existing.language] : []),
  );
  const form = useSchemaForm<Values>(SCHEMAS[mode], {
    title: '',
    assetType: 'signal',
    language: languages[0]?.value ?? 'en',
    kind: 'pdf',
    url: '',
    file: null,
    ...existing,
  });

  async function send(expected: EquipmentDocument | undefined) {
    const { file, kind, url, title, assetType, language } = form.getValues();
    const details = { title, assetType, language };
    if (existing) {
      const params = { id: existing.id };
      return call(documentAdminApi.update, {
        params,
        body: { ...details, expected },
      });
    }
    if (mode === 'upload' && file) {
      assertFits(file, MAX_DOCUMENT_BYTES);
      const upload = { file, onProgress: setSent };
      return call(documentAdminApi.upload, { query: details, upload });
    }
    return call(documentAdminApi.link, { body: { ...details, kind, url } });
  }
  const save = useWrite(send, { onSuccess: onClose, inlineError: true });

  return (
    <FormDialog
      title={existing ? `Edit ${existing.title}` : 'Add a document'}
      submitLabel="Save"
      dirty={form.isDirty()}
      write={save}
      onSubmit={form.onSubmit(() => save.mutate(existing))}
      onReplace={() => save.mutate(undefined)}
      onClose={onClose}
    >
      {!existing && (
        <SegmentedControl
          data={optionsOf({ upload: 'Upload a file', link: 'Link to one' })}
          value={mode}
          onChange={(value) => setMode(value as Mode)}
        />
      )}
      {mode === 'upload' && (
        <FileInput
          label="File"
          placeholder="Choose a file"
          description={`A PDF, or an MP4 or MOV video, up to ${formatMegabytes(MAX_DOCUMENT_BYTES)}`}
          accept=".pdf,.mp4,.m4v,.mov"
          {...form.getInputProps('file')}
        />
      )}
      {mode === 'link' && (
        <>
          <TextInput
            label="Address"
            type="url"
            placeholder="https://"
            {...form.getInputProps('url')}
          />
          <NativeSelect
            label="Kind"
            data={optionsOf(KIND_LABELS)}
            {...form.getInputProps('kind')}
          />
        </>
      )}
      <TextInput label="Title" {...form.getInputProps('title')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label="Asset type"
          data={optionsOf(ASSET_TYPE_LABELS)}
          {...form.getInputProps('assetType')}
        />
        <NativeSelect
          label="Language"
          data={languages}
          {...form.getInputProps('language')}
        />
      </SimpleGrid>
      {mode === 'upload' && save.isPending && (
        <Progress value={sent * 100} aria-label="Upload progress" />
      )}
    </FormDialog>
  );
}
