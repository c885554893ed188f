import { filterBySearch } from '@fault-tracker/contract';
import {
  type ManagedUser,
  type PasswordLink,
  userAdminApi,
} from '@fault-tracker/contract/admin';
import { Badge, Button, Text, TextInput } from '@mantine/core';
import { useState } from 'react';

import { DataTable, NameCell } from '../../core/components/data-table';
import { Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { languageName } from '../../core/format';
import { useAll } from '../../core/queries';
import { UncoveredAssets } from '../assets/uncovered-assets';
import { LinkDialog } from './link-dialog';
import { UserActions } from './user-actions';
import { ROLE_LABELS, UserDialog } from './user-dialog';

export function UsersPage() {
  const users = useAll(userAdminApi.list);
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<ManagedUser | 'new'>();
  const [link, setLink] = useState<PasswordLink>();

  return (
    <Page
      title="Users"
      description="Whoever runs the server sets the licence, with the command “fault-tracker licence”."
      actions={<Button onClick={() => setEditing('new')}>Invite a user</Button>}
    >
      <UncoveredAssets />
      <TextInput
        type="search"
        aria-label="Search users"
        placeholder="Search by name or e-mail"
        value={search}
        onChange={(event) => setSearch(event.target.value)}
      />
      <Loaded query={users}>
        {(all) => (
          <DataTable
            label="Users"
            rows={filterBySearch(all, search, (user) => [
              user.displayName,
              user.email,
            ])}
            rowKey={(user) => user.id}
            pageSize={50}
            empty="No user matches."
            columns={{
              Name: (user) => (
                <NameCell name={user.displayName} note={user.email} />
              ),
              Role: (user) => (
                <>
                  {ROLE_LABELS[user.role]}
                  <Text size="xs" c="dimmed">
                    {user.admin && 'Administrator · '}
                    {languageName(user.language)}
                  </Text>
                </>
              ),
              'Alerted for': (user) => <Areas user={user} />,
              Licence: (user) =>
                user.contractActive ? (
                  'Active'
                ) : (
                  <Badge color="red">None</Badge>
                ),
              Account: (user) => <AccountState user={user} />,
            }}
            actions={(user) => (
              <UserActions user={user} onEdit={setEditing} onLink={setLink} />
            )}
          />
        )}
      </Loaded>
      {editing && (
        <UserDialog
          user={editing === 'new' ? undefined : editing}
          onLink={setLink}
          onClose={() => setEditing(undefined)}
        />
      )}
      {link && <LinkDialog link={link} onClose={() => setLink(undefined)} />}
    </Page>
  );
}

function Areas({ user }: { user: ManagedUser }) {
  if (user.role === 'manager') return 'Everything';
  if (user.areas.length === 0) return <Badge color="orange">No area</Badge>;
  return (
    <Text lineClamp={2}>{user.areas.map(({ label }) => label).join(', ')}</Text>
  );
}

function AccountState({ user }: { user: ManagedUser }) {
  if (!user.active) return <Badge color="gray">Deactivated</Badge>;
  if (user.hasPassword) return <Badge color="green">Active</Badge>;
  return user.linkExpiresAt && new Date(user.linkExpiresAt) > new Date() ? (
    <Badge>Link not used yet</Badge>
  ) : (
    <Badge color="orange">Needs a new link</Badge>
  );
}
