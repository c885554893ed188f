import type { Feedback } from '@fault-tracker/contract';
import {
  feedbackAdminApi,
  type ReceivedFeedback,
} from '@fault-tracker/contract/admin';
import {
  Anchor,
  Badge,
  Group,
  NativeSelect,
  Paper,
  Stack,
  Text,
} from '@mantine/core';
import { useState } from 'react';

import { Empty, Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { StoredImage } from '../../core/components/stored-image';
import { formatTime, optionsOf } from '../../core/format';
import { usePages } from '../../core/queries';

type Filter = Feedback['type'] | '';

export function FeedbackPage() {
  const [type, setType] = useState<Filter>('');
  const feedback = usePages(feedbackAdminApi.list, { type: type || undefined });
  return (
    <Page
      title="Feedback"
      description="What users sent from the app, newest first."
    >
      <NativeSelect
        maw={240}
        aria-label="Filter by type"
        data={optionsOf({
          '': 'Bugs and suggestions',
          bug: 'Bugs',
          suggestion: 'Suggestions',
        })}
        value={type}
        onChange={(event) => setType(event.target.value as Filter)}
      />
      <Loaded query={feedback}>
        {(items) =>
          items.length === 0 ? (
            <Empty>
              {type
                ? 'No feedback is of this type.'
                : 'Nothing yet. Users send feedback from the More tab.'}
            </Empty>
          ) : (
            <Stack gap="sm">
              {items.map((item) => (
                <FeedbackCard key={item.id} item={item} />
              ))}
            </Stack>
          )
        }
      </Loaded>
    </Page>
  );
}

function FeedbackCard({ item }: { item: ReceivedFeedback }) {
  return (
    <Paper component="article" withBorder radius="lg" p="md">
      <Group align="start">
        <Stack gap="xs" flex="1 1 12rem" style={{ overflowWrap: 'anywhere' }}>
          <Group gap="xs">
            {item.type === 'bug' ? (
              <Badge color="red">Bug</Badge>
            ) : (
              <Badge>Suggestion</Badge>
            )}
            <Anchor href={`mailto:${item.userEmail}`} fw={600}>
              {item.userName}
            </Anchor>
            <Text c="dimmed">{formatTime(item.createdAt)}</Text>
          </Group>
          <Text style={{ whiteSpace: 'pre-wrap' }}>{item.text}</Text>
          <Text size="xs" c="dimmed">
            Version {item.appVersion} · {item.device} · Screen {item.screen}
          </Text>
        </Stack>
        {item.screenshotUrl && (
          <StoredImage url={item.screenshotUrl} alt="Screenshot" />
        )}
      </Group>
    </Paper>
  );
}
