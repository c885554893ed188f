import {
  assetImportApi,
  type ImportResult,
} from '@fault-tracker/contract/admin';
import { Group, Paper, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Section } from '../../core/components/page';
import { countOf, formatNumber } from '../../core/format';
import { useCall } from '../../core/queries';
import type { Tone } from '../../core/theme';
import { DecodedSamples } from './encoding-choice';
import { PreviewNotes, RowNotes } from './preview-notes';

interface Props {
  title: string;
  result: ImportResult;
  rowCount: number;
  /** The buttons that lead on. */
  children: ReactNode;
}

export function ImportOutcome({ title, result, rowCount, children }: Props) {
  const { created, updated, unchanged, rejected, preview } = result;
  const repeats = rowCount - created - updated - unchanged - rejected.length;
  const figures: [string, number, Tone][] = [
    ['New', created, 'green'],
    ['Updated', updated, 'blue'],
    ['Unchanged', unchanged, 'gray'],
    ['Refused', rejected.length, rejected.length > 0 ? 'red' : 'gray'],
  ];
  return (
    <>
      <Section
        title={title}
        description={
          repeats > 0 &&
          `Counted once: ${countOf(repeats, 'repeated row')}, alike in every mapped column.`
        }
      >
        <Group align="stretch">
          {figures.map(([label, count, tone]) => (
            <Paper
              key={label}
              flex="1 1 8rem"
              p="md"
              radius="lg"
              c={tone}
              bg={`var(--mantine-color-${tone}-light)`}
            >
              <Text fz="h1" fw={700}>
                {formatNumber(count)}
              </Text>
              {label}
            </Paper>
          ))}
        </Group>
        {preview && <DecodedSamples decoding={preview.decoding} />}
        <Group gap="xs">{children}</Group>
      </Section>
      {preview && <PreviewNotes {...preview} />}
      <RowNotes
        title="Refused rows"
        description="These are left out. Correct them in the file and import it again."
        notes={rejected}
      />
    </>
  );
}

export function ImportProgress() {
  const { data } = useCall(
    assetImportApi.progress,
    {},
    { refetchInterval: 400 },
  );
  const progress = data?.progress;
  return (
    <Section
      title="Importing"
      description={
        progress
          ? `${formatNumber(progress.done)} of ${formatNumber(progress.total)} stored`
          : 'Working on the file'
      }
    >
      <Progress
        size="lg"
        aria-label="Import progress"
        animated={!progress}
        value={progress?.total ? (progress.done / progress.total) * 100 : 100}
      />
    </Section>
  );
}
