import { pushApi } from '@fault-tracker/contract';
import { settingsApi, type Setup } from '@fault-tracker/contract/admin';
import {
  Alert,
  Box,
  Button,
  CheckIcon,
  Group,
  Stack,
  Text,
  ThemeIcon,
} from '@mantine/core';
import { Link } from 'react-router';

import { Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { useCall } from '../../core/queries';

const STEPS: {
  key: keyof Setup;
  title: string;
  text: string;
  link: string;
  to: string;
}[] = [
  {
    key: 'assets',
    title: 'Import your assets',
    text: 'A CSV or Excel file with a name and a position for each is enough.',
    link: 'Import assets',
    to: '/equipment/import',
  },
  {
    key: 'maintainerWithArea',
    title: 'Invite a maintainer',
    text: 'Give them an area. They are alerted for it once they have set a password.',
    link: 'Open users',
    to: '/users',
  },
  {
    key: 'guide',
    title: 'Write a guide',
    text: 'The steps that lead from a fault code to its corrective action.',
    link: 'New guide',
    to: '/guides/edit',
  },
  {
    key: 'supportContact',
    title: 'Name the support contact',
    text: 'Whom a maintainer calls when a guide ends in an escalation.',
    link: 'Open settings',
    to: '/settings',
  },
  {
    key: 'feedKey',
    title: 'Make a feed key',
    text: 'Your monitoring system reports faults with it.',
    link: 'Open the feed',
    to: '/feed',
  },
  {
    key: 'firstAlarm',
    title: 'Raise the first alarm',
    text: 'Run the command shown with the new key, while the maintainer has the app open.',
    link: 'Check the feed',
    to: '/feed',
  },
];

export function StartPage() {
  const setup = useCall(settingsApi.setup, {}, { refetchInterval: 10_000 });
  const push = useCall(pushApi.status, {}).data;
  const doneCount = STEPS.filter(({ key }) => setup.data?.[key]).length;
  return (
    <Page
      title="Get started"
      description={
        setup.data &&
        `${doneCount} of ${STEPS.length} steps to a maintainer's first alert are done`
      }
    >
      <Loaded query={setup}>{(done) => <Checklist done={done} />}</Loaded>
      {push && !push.gatewayConfigured && (
        <Alert color="orange" title="Closed phones will not be reached">
          No push gateway is set, so alerts reach only an app that is open.
          Whoever runs the server sets one with PUSH_GATEWAY_URL.
        </Alert>
      )}
    </Page>
  );
}

function Checklist({ done }: { done: Setup }) {
  const next = STEPS.find(({ key }) => !done[key]);
  return (
    <Stack component="ol" gap="lg" p={0} m={0}>
      {STEPS.map((step, index) => (
        <Group key={step.key} component="li">
          <ThemeIcon
            size={44}
            radius={22}
            variant="light"
            fw={600}
            color={done[step.key] ? 'green' : 'gray'}
          >
            {done[step.key] ? (
              <CheckIcon size={14} role="img" aria-label="Done" />
            ) : (
              index + 1
            )}
          </ThemeIcon>
          <Box flex="1 1 12rem">
            <Text size="lg" fw={600}>
              {step.title}
            </Text>
            <Text c="dimmed">{step.text}</Text>
          </Box>
          <Button
            component={Link}
            to={step.to}
            w={160}
            variant={step === next ? 'filled' : 'default'}
          >
            {step.link}
          </Button>
        </Group>
      ))}
    </Stack>
  );
}
