import {
  GUIDE_LIMITS,
  type GuideDraft,
  type NodeDraft,
  type NodeKind,
} from '@fault-tracker/contract';
import {
  Button,
  Group,
  NativeSelect,
  Stack,
  Text,
  Textarea,
  TextInput,
  Title,
} from '@mantine/core';

import { ConfirmButton } from '../../core/components/confirm-button';
import { RowButton } from '../../core/components/row-button';
import { optionsOf } from '../../core/format';
import { AnswerForm } from './answer-form';
import { KIND_LABELS, newAnswer, OPEN_RANGE, withKind } from './editing';
import { below, type Part } from './mistakes';
import { OutdatedNote } from './outdated-note';
import { type PartFormProps, textField } from './part-form';
import { StepMedia } from './step-media';

const ANSWER_HINTS: Record<NodeKind, string> = {
  safety: 'The confirmation only. The app adds “No”, which escalates.',
  choice: 'Each is a button.',
  value: 'The ranges must cover every reading once. An empty end is open.',
};

interface Props extends PartFormProps<NodeDraft> {
  node: NodeDraft;
  guide: GuideDraft;
  onAdd: (list: Part['list']) => string;
  onMakeFirst: () => void;
}

export function StepForm(props: Props) {
  const { node, guide, errorAt, onChange } = props;
  const { kind, answers } = node;
  const maxAnswers = kind === 'safety' ? 1 : GUIDE_LIMITS.answers;
  return (
    <Stack>
      <Group gap={4}>
        <Title order={2} flex={1}>
          {node.id}
        </Title>
        {node.id !== guide.firstNodeId && (
          <>
            <RowButton onClick={props.onMakeFirst}>
              Make it the first step
            </RowButton>
            <ConfirmButton
              label="Remove step"
              question={`Remove ${node.id}?`}
              consequence="Answers that lead here will need another target."
              action={props.onRemove}
            />
          </>
        )}
      </Group>
      <Group align="start">
        <NativeSelect
          flex="1 1 12rem"
          label="Kind of step"
          data={optionsOf(KIND_LABELS)}
          value={kind}
          onChange={(event) =>
            onChange(withKind(node, event.target.value as NodeKind))
          }
        />
        {kind === 'value' && (
          <TextInput
            flex="1 1 12rem"
            label="Unit"
            placeholder="Such as V or mA"
            value={node.unit ?? ''}
            error={errorAt('unit')}
            onChange={(event) => onChange({ unit: event.target.value })}
          />
        )}
      </Group>
      <OutdatedNote part={node} {...props} />
      <Textarea
        label="Question"
        autosize
        {...textField(node, 'question', props)}
      />
      <Textarea
        label="How to do it (optional)"
        autosize
        {...textField(node, 'detail', props)}
      />
      <TextInput
        label="Short name (optional)"
        {...textField(
          node,
          'summary',
          props,
          'Stands for the question in the saved path',
        )}
      />
      <StepMedia node={node} error={errorAt('mediaUrl')} onChange={onChange} />

      <div>
        <Title order={3}>Answers</Title>
        <Text size="xs" c="dimmed">
          {ANSWER_HINTS[kind]}
        </Text>
      </div>
      {answers.map((answer, index) => (
        <AnswerForm
          key={index}
          name={`Answer ${index + 1}`}
          answer={answer}
          node={node}
          guide={guide}
          language={props.language}
          errorAt={below(errorAt, `answers.${index}`)}
          onAdd={props.onAdd}
          onChange={(fields) =>
            onChange({ answers: answers.with(index, { ...answer, ...fields }) })
          }
          onRemove={() => onChange({ answers: answers.toSpliced(index, 1) })}
        />
      ))}
      {answers.length < maxAnswers && (
        <Button
          variant="default"
          mr="auto"
          onClick={() => {
            const range = kind === 'value' ? OPEN_RANGE : null;
            onChange({ answers: [...answers, newAnswer('', { range })] });
          }}
        >
          Add an answer
        </Button>
      )}
    </Stack>
  );
}
