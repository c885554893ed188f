import { organisationApi, type User } from '@fault-tracker/contract';
import { AppShell, Box, Burger, Group, NavLink, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { NavLink as RouterLink, Outlet, ScrollRestoration } from 'react-router';

import { signOut } from './core/api';
import { useCall } from './core/queries';
import { useSignedInUser } from './core/session';
import { ChangePasswordDialog } from './features/sign-in/change-password-dialog';
import { SignInPage } from './features/sign-in/sign-in-page';

const SECTIONS = {
  '/': 'Get started',
  '/users': 'Users',
  '/equipment': 'Assets',
  '/guides': 'Knowledge base',
  '/documents': 'Documents',
  '/feed': 'Monitoring feed',
  '/maintenance-system': 'Maintenance system',
  '/settings': 'Settings',
  '/feedback': 'Feedback',
};

export function Shell() {
  const user = useSignedInUser();
  return user ? <Frame key={user.id} user={user} /> : <SignInPage />;
}

function Frame({ user }: { user: User }) {
  const [menuOpen, menu] = useDisclosure();
  const [changesPassword, passwordDialog] = useDisclosure();
  const organisation = useCall(organisationApi.config, {}).data;
  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{
        width: 232,
        breakpoint: 'sm',
        collapsed: { mobile: !menuOpen },
      }}
      padding="md"
    >
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Burger
            opened={menuOpen}
            onClick={menu.toggle}
            hiddenFrom="sm"
            aria-label="Menu"
          />
          <Text fw={700} size="lg" flex="none">
            Fault Tracker
          </Text>
          <Text c="dimmed" truncate>
            {organisation?.name}
          </Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" style={{ overflowY: 'auto' }}>
        <AppShell.Section grow>
          {Object.entries(SECTIONS).map(([path, label]) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={label}
              onClick={menu.close}
            />
          ))}
        </AppShell.Section>
        <NavLink href="/" label="Open the app" />
        <NavLink
          component="button"
          label="Change password"
          onClick={passwordDialog.open}
        />
        <NavLink
          component="button"
          label="Sign out"
          description={user.email}
          onClick={signOut}
        />
      </AppShell.Navbar>
      <AppShell.Main>
        <Box maw={1100} mx="auto" pb="xl">
          <Outlet />
          <ScrollRestoration />
        </Box>
      </AppShell.Main>
      {changesPassword && (
        <ChangePasswordDialog onClose={passwordDialog.close} />
      )}
    </AppShell>
  );
}
