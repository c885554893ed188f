import type { FeedHealth } from '@fault-tracker/contract';
import { feedAdminApi, type FeedKeyState } from '@fault-tracker/contract/admin';
import { Alert, Anchor, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';

import { call } from '../../core/api';
import { ConfirmButton } from '../../core/components/confirm-button';
import { DataTable, NameCell } from '../../core/components/data-table';
import { Loaded } from '../../core/components/loaded';
import { Page, Section } from '../../core/components/page';
import { countOf, formatTime } from '../../core/format';
import { useCall, usePages } from '../../core/queries';
import { NewKeyDialog } from './new-key-dialog';

const LIVE = { refetchInterval: 5000 };

const KEY_STATES: Record<FeedKeyState, string> = {
  unused: 'Not used yet',
  reporting: 'Reporting',
  silent: 'Silent',
  no_heartbeat: 'No heartbeat, so silence goes unnoticed',
};

export function FeedPage() {
  const health = useCall(feedAdminApi.health, {}, LIVE);
  const [adding, dialog] = useDisclosure();
  return (
    <Page
      title="Monitoring feed"
      description={
        <>
          Your monitoring system reports faults and statuses to{' '}
          <Anchor href="/api/docs" target="_blank" underline="always">
            the API
          </Anchor>
          .
        </>
      }
      actions={<Button onClick={dialog.open}>New feed key</Button>}
    >
      <Loaded query={health}>{(data) => <LastContact {...data} />}</Loaded>
      <Keys />
      <RejectedEvents />
      {adding && <NewKeyDialog onClose={dialog.close} />}
    </Page>
  );
}

function LastContact({
  lastContactAt,
  silent,
  silentKeys,
  rejectedCount,
}: FeedHealth) {
  if (lastContactAt === null) {
    return (
      <Alert color="gray" role="status" title="The feed has not called yet">
        Until it does, the status of every asset is unknown.
      </Alert>
    );
  }
  return (
    <Alert
      role="status"
      color={silent ? 'orange' : 'green'}
      title={`${silent ? 'Silent since' : 'Last contact'} ${formatTime(lastContactAt)}`}
    >
      {silent && `No word from: ${silentKeys?.join(', ')}. `}
      {countOf(rejectedCount, 'event')} rejected in the last 24 hours.
    </Alert>
  );
}

function Keys() {
  const keys = useCall(feedAdminApi.keys, {}, LIVE);
  return (
    <Section title="Keys">
      <Loaded query={keys}>
        {({ items }) => (
          <DataTable
            label="Feed keys"
            rows={items}
            rowKey={(key) => key.id}
            empty="No keys yet. Make one for each system that reports."
            columns={{
              Name: (key) => key.name,
              State: ({ state }) => KEY_STATES[state],
              Made: (key) => formatTime(key.createdAt),
              'Last used': ({ lastContactAt }) =>
                lastContactAt ? formatTime(lastContactAt) : 'Never',
            }}
            actions={({ id, name }) => (
              <ConfirmButton
                label="Revoke"
                question={`Revoke the key for ${name}?`}
                consequence="Events sent with it are refused at once. This cannot be undone."
                action={() => call(feedAdminApi.revokeKey, { params: { id } })}
              />
            )}
          />
        )}
      </Loaded>
    </Section>
  );
}

function RejectedEvents() {
  const rejected = usePages(feedAdminApi.rejected, {}, LIVE);
  return (
    <Section
      title="Rejected events"
      description="Events that were rejected, and calls that were refused whole. None of these raised an alarm."
    >
      <Loaded query={rejected}>
        {(rows) => (
          <DataTable
            label="Rejected events"
            rows={rows}
            rowKey={(row) => row.id}
            empty="No event was rejected."
            columns={{
              Received: (row) => formatTime(row.receivedAt),
              Reason: (row) => <NameCell name={row.detail} note={row.code} />,
              'Event ID': (row) => row.eventId,
              'Asset ID': (row) => row.assetId,
            }}
          />
        )}
      </Loaded>
    </Section>
  );
}
