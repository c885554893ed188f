import { assetAdminApi } from '@fault-tracker/contract/admin';
import { Alert, List, Text } from '@mantine/core';
import { sumBy } from 'es-toolkit';

import { countOf } from '../../core/format';
import { useCall } from '../../core/queries';

/** Warns of assets whose alarms reach no maintainer. */
export function UncoveredAssets() {
  const { data } = useCall(assetAdminApi.uncovered, {});
  if (!data?.assets) return null;
  const others = data.assets - sumBy(data.areas, (area) => area.assets);
  return (
    <Alert
      color="orange"
      role="status"
      title={`No maintainer covers ${countOf(data.assets, 'asset')}`}
    >
      <Text size="sm">
        Only managers are alerted for them. Add these areas to a maintainer,
        under Users.
      </Text>
      <List size="sm">
        {data.areas.map(({ id, label, assets }) => (
          <List.Item key={id}>
            {label}: {countOf(assets, 'asset')}
          </List.Item>
        ))}
        {others > 0 && (
          <List.Item>Elsewhere: {countOf(others, 'asset')}</List.Item>
        )}
      </List>
    </Alert>
  );
}
