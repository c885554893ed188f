import type {
  GuideAnswer,
  GuideDraft,
  NodeDraft,
  ReadingRange,
} from '@fault-tracker/contract';
import {
  Checkbox,
  CloseButton,
  Group,
  NativeSelect,
  Paper,
  SimpleGrid,
  Stack,
  TextInput,
} from '@mantine/core';

import { NumberField } from '../../core/components/number-field';
import { BLOCK } from '../../core/theme';
import type { Part } from './mistakes';
import { OutdatedNote } from './outdated-note';
import { type PartFormProps, textField } from './part-form';

interface Props extends PartFormProps<GuideAnswer> {
  name: string;
  answer: GuideAnswer;
  node: NodeDraft;
  guide: GuideDraft;
  onAdd: (list: Part['list']) => string;
}

export function AnswerForm(props: Props) {
  const { name, answer, onChange } = props;
  return (
    <Paper role="group" aria-label={name} bg={BLOCK} p="sm">
      <Group wrap="nowrap" align="start" gap="xs">
        <Stack flex={1} gap="xs" miw={0}>
          <SimpleGrid cols={{ base: 1, xs: 2 }} style={{ alignItems: 'end' }}>
            <TextInput label="Text" {...textField(answer, 'label', props)} />
            <TargetSelect {...props} />
          </SimpleGrid>
          <OutdatedNote part={answer} {...props} />
          {props.node.kind === 'value' && answer.range && (
            <>
              <RangeFields
                range={answer.range}
                onChange={(range) => onChange({ range })}
              />
              <Checkbox
                label="Healthy equipment reads this"
                checked={answer.expected}
                onChange={(event) =>
                  onChange({ expected: event.target.checked })
                }
              />
            </>
          )}
        </Stack>
        <CloseButton aria-label={`Remove ${name}`} onClick={props.onRemove} />
      </Group>
    </Paper>
  );
}

/** An option is `list:id`; with no id, choosing it adds a part to that list. */
function TargetSelect({ answer, node, guide, onAdd, onChange }: Props) {
  const { nextId, actionId } = answer;
  const value = nextId
    ? `nodes:${nextId}`
    : actionId
      ? `actions:${actionId}`
      : '';
  const steps = guide.nodes
    .filter(({ id }) => id !== node.id)
    .map(({ id, question }) => ({
      value: `nodes:${id}`,
      label: `${id} ${question}`,
    }));
  const actions = guide.actions.map(({ id, title }) => ({
    value: `actions:${id}`,
    label: `${id} ${title}`,
  }));
  const removed =
    value && ![...steps, ...actions].some((option) => option.value === value);

  function choose(option: string) {
    const idIn = (list: Part['list']) =>
      option.startsWith(`${list}:`)
        ? option.slice(list.length + 1) || onAdd(list)
        : null;
    onChange({ nextId: idIn('nodes'), actionId: idIn('actions') });
  }

  return (
    <NativeSelect
      label="Leads to"
      value={value}
      error={Boolean(removed)}
      onChange={(event) => choose(event.target.value)}
      data={[
        ...(removed
          ? [{ value, label: `${nextId ?? actionId} (removed)` }]
          : []),
        { value: '', label: 'Escalate to support' },
        {
          group: 'Steps',
          items: [...steps, { value: 'nodes:', label: 'A new step' }],
        },
        {
          group: 'Corrective actions',
          items: [...actions, { value: 'actions:', label: 'A new action' }],
        },
      ]}
    />
  );
}

const ENDS = [
  { end: 'min', label: 'From' },
  { end: 'max', label: 'To' },
] as const;

function RangeFields(props: {
  range: ReadingRange;
  onChange: (range: ReadingRange) => void;
}) {
  const { range, onChange } = props;
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      {ENDS.map(({ end, label }) => (
        <Group key={end} align="end" gap="xs">
          <NumberField
            flex="1 1 5rem"
            label={label}
            placeholder="Open"
            value={range[end]}
            onChange={(value) => onChange({ ...range, [end]: value })}
          />
          <Checkbox
            mb="xs"
            label="Included"
            disabled={range[end] === null}
            checked={range[`${end}Included`]}
            onChange={(event) =>
              onChange({ ...range, [`${end}Included`]: event.target.checked })
            }
          />
        </Group>
      ))}
    </SimpleGrid>
  );
}
