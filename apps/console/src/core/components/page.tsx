import {
  ActionIcon,
  Box,
  Group,
  Paper,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { BLOCK } from '../theme';

interface Props {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A page under its title, which sits in a rounded grey block. */
export function Page(props: Props & { backTo?: string }) {
  const { title, description, actions, backTo, children } = props;
  useDocumentTitle(`${title} · Fault Tracker console`);
  return (
    <Stack gap="lg">
      <Paper bg={BLOCK} radius="lg" p="md">
        <Group>
          {backTo && (
            <ActionIcon
              component={Link}
              to={backTo}
              variant="default"
              size={44}
              radius={22}
              aria-label="Back"
            >
              ←
            </ActionIcon>
          )}
          <Box flex="1 1 12rem" style={{ overflowWrap: 'anywhere' }}>
            <Title>{title}</Title>
            {description && <Text c="dimmed">{description}</Text>}
          </Box>
          {actions && (
            <Group gap="xs" maw="100%">
              {actions}
            </Group>
          )}
        </Group>
      </Paper>
      {children}
    </Stack>
  );
}

export function Section({ title, description, actions, children }: Props) {
  return (
    <Stack component="section" gap="sm">
      <Group>
        <Box flex="1 1 12rem">
          <Title order={2}>{title}</Title>
          {description && <Text c="dimmed">{description}</Text>}
        </Box>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}
