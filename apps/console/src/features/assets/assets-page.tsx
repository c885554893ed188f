import type { AssetStatus, AssetType } from '@fault-tracker/contract';
import { assetAdminApi, type PlacedAsset } from '@fault-tracker/contract/admin';
import {
  Badge,
  Button,
  Checkbox,
  Group,
  NativeSelect,
  TextInput,
} from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { Link } from 'react-router';

import { call } from '../../core/api';
import { ConfirmButton } from '../../core/components/confirm-button';
import { DataTable, NameCell } from '../../core/components/data-table';
import { Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { RowButton } from '../../core/components/row-button';
import { ASSET_TYPE_LABELS, optionsOf } from '../../core/format';
import { usePages, useWrite } from '../../core/queries';
import type { Tone } from '../../core/theme';
import { AssetDialog } from './asset-dialog';
import { UncoveredAssets } from './uncovered-assets';

const STATUSES: Record<AssetStatus, { children: string; color: Tone }> = {
  failed: { children: 'Failed', color: 'red' },
  degraded: { children: 'Degraded', color: 'orange' },
  unknown: { children: 'Unknown', color: 'gray' },
  ok: { children: 'OK', color: 'green' },
};

export function AssetsPage() {
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 200);
  const [type, setType] = useState<AssetType | ''>('');
  const [retired, setRetired] = useState(false);
  const [editing, setEditing] = useState<PlacedAsset>();
  const assets = usePages(assetAdminApi.search, {
    search,
    type: type || undefined,
    service: retired ? 'retired' : 'in_service',
  });

  return (
    <Page
      title="Assets"
      description="An import adds assets and moves them in the tree."
      actions={
        <>
          <Button component={Link} to="tracks" variant="default">
            Track lines
          </Button>
          <Button component={Link} to="import">
            Import assets
          </Button>
        </>
      }
    >
      <UncoveredAssets />
      <Group>
        <TextInput
          flex="1 1 12rem"
          type="search"
          maxLength={200}
          aria-label="Search assets"
          placeholder="Search by name, ID or place"
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        <NativeSelect
          aria-label="Filter by type"
          data={optionsOf({ '': 'All types', ...ASSET_TYPE_LABELS })}
          value={type}
          onChange={(event) => setType(event.target.value as AssetType | '')}
        />
        <Checkbox
          label="Retired only"
          checked={retired}
          onChange={(event) => setRetired(event.target.checked)}
        />
      </Group>
      <Loaded query={assets}>
        {(rows) => (
          <DataTable
            label="Assets"
            rows={rows}
            rowKey={(asset) => asset.id}
            empty={
              search || type || retired
                ? 'No asset matches.'
                : 'No assets yet. Import them from a CSV or Excel file.'
            }
            columns={{
              Asset: (asset) => <NameCell name={asset.name} note={asset.id} />,
              Type: (asset) => ASSET_TYPE_LABELS[asset.type],
              Place: (asset) => asset.place,
              km: (asset) => asset.kmPost?.toFixed(3),
              Status: (asset) =>
                asset.retired ? (
                  <Badge color="gray">Retired</Badge>
                ) : (
                  <Badge {...STATUSES[asset.status]} />
                ),
            }}
            actions={(asset) => (
              <>
                <RowButton onClick={() => setEditing(asset)}>Edit</RowButton>
                <ServiceButton asset={asset} />
              </>
            )}
          />
        )}
      </Loaded>
      {editing && (
        <AssetDialog asset={editing} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}

function ServiceButton({ asset }: { asset: PlacedAsset }) {
  const setRetired = (retired: boolean) =>
    call(assetAdminApi.update, { params: { id: asset.id }, body: { retired } });
  const restore = useWrite(() => setRetired(false), {
    done: `${asset.name} is back in service.`,
  });
  return asset.retired ? (
    <RowButton loading={restore.isPending} onClick={() => restore.mutate()}>
      Return to service
    </RowButton>
  ) : (
    <ConfirmButton
      label="Retire"
      question={`Retire ${asset.name}?`}
      consequence="It leaves the tree and the map, and raises no more alarms. Its alarms and logbook stay, and it can return to service."
      action={() => setRetired(true)}
    />
  );
}
