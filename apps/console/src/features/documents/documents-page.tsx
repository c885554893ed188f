import {
  documentsApi,
  type EquipmentDocument,
  mediaApi,
  mediaIdOf,
} from '@fault-tracker/contract';
import { documentAdminApi } from '@fault-tracker/contract/admin';
import { Button, NativeSelect } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { call } from '../../core/api';
import { ConfirmButton } from '../../core/components/confirm-button';
import { DataTable, NameCell } from '../../core/components/data-table';
import { Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { RowButton } from '../../core/components/row-button';
import { ASSET_TYPE_LABELS, languageName, optionsOf } from '../../core/format';
import { showFailure } from '../../core/notice';
import { useAll } from '../../core/queries';
import { DocumentDialog, KIND_LABELS } from './document-dialog';

async function openDocument({ url }: EquipmentDocument) {
  const id = mediaIdOf(url);
  const link = id ? await call(mediaApi.link, { params: { id } }) : { url };
  window.open(link.url, '_blank', 'noreferrer');
}

export function DocumentsPage() {
  const documents = useAll(documentsApi.list);
  const [assetType, setAssetType] = useState('');
  const [editing, setEditing] = useState<EquipmentDocument | 'new'>();
  const open = useMutation({ mutationFn: openDocument, onError: showFailure });

  return (
    <Page
      title="Documents"
      description="Manuals and videos, shown with every asset of their type."
      actions={
        <Button onClick={() => setEditing('new')}>Add a document</Button>
      }
    >
      <NativeSelect
        maw={240}
        aria-label="Filter by asset type"
        data={optionsOf({ '': 'All asset types', ...ASSET_TYPE_LABELS })}
        value={assetType}
        onChange={(event) => setAssetType(event.target.value)}
      />
      <Loaded query={documents}>
        {(all) => (
          <DataTable
            label="Documents"
            rows={all.filter(
              (row) => !assetType || row.assetType === assetType,
            )}
            rowKey={(row) => row.id}
            pageSize={50}
            empty={
              all.length > 0
                ? 'No document is for this asset type.'
                : 'No documents yet. Upload a PDF or a video, or link to one.'
            }
            columns={{
              Title: ({ title, url }) => (
                <NameCell
                  name={title}
                  note={mediaIdOf(url) ? 'Stored here' : url}
                />
              ),
              Kind: (row) => KIND_LABELS[row.kind],
              'Asset type': (row) => ASSET_TYPE_LABELS[row.assetType],
              Language: (row) => languageName(row.language),
            }}
            actions={(row) => (
              <>
                <RowButton onClick={() => open.mutate(row)}>Open</RowButton>
                <RowButton onClick={() => setEditing(row)}>Edit</RowButton>
                <ConfirmButton
                  label="Remove"
                  question={`Remove ${row.title}?`}
                  consequence="It disappears from every phone."
                  action={() =>
                    call(documentAdminApi.remove, { params: { id: row.id } })
                  }
                />
              </>
            )}
          />
        )}
      </Loaded>
      {editing && (
        <DocumentDialog
          existing={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}
