import {
  type ActionDraft,
  organisationApi,
  type OutcomeTally,
  successRateOf,
} from '@fault-tracker/contract';
import {
  Group,
  NativeSelect,
  SimpleGrid,
  Stack,
  Textarea,
  TextInput,
  Title,
} from '@mantine/core';

import { ConfirmButton } from '../../core/components/confirm-button';
import { NumberField } from '../../core/components/number-field';
import { countOf } from '../../core/format';
import { useCall } from '../../core/queries';
import { OutdatedNote } from './outdated-note';
import { type PartFormProps, textField } from './part-form';

const percentOf = (rate: number) => Math.round(rate * 100);

interface Props extends PartFormProps<ActionDraft> {
  action: ActionDraft;
  tally: OutcomeTally | undefined;
}

export function ActionForm(props: Props) {
  const { action, tally, errorAt, onChange } = props;
  const { resolutionCodes = [] } =
    useCall(organisationApi.config, {}).data ?? {};
  const codes = new Set(resolutionCodes.concat(action.resolutionCode ?? []));
  return (
    <Stack>
      <Group gap={4}>
        <Title order={2} flex={1}>
          {action.id}
        </Title>
        <ConfirmButton
          label="Remove action"
          question={`Remove ${action.id}?`}
          consequence="Answers that lead here will need another target."
          action={props.onRemove}
        />
      </Group>
      <OutdatedNote part={action} {...props} />
      <TextInput label="Title" {...textField(action, 'title', props)} />
      <Textarea
        label="Instructions"
        autosize
        minRows={4}
        {...textField(
          action,
          'steps',
          props,
          'One on each line. End with the test before hand-back.',
        )}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NumberField
          label="Starting success rate (%)"
          description={
            tally
              ? `Now ${percentOf(successRateOf(action.successRate, tally))} %, after ${countOf(tally.count, 'outcome')}`
              : 'It then follows recorded outcomes'
          }
          min={0}
          max={100}
          clampBehavior="strict"
          allowDecimal={false}
          value={percentOf(action.successRate)}
          error={errorAt('successRate')}
          onChange={(percent) =>
            onChange({ successRate: (percent ?? 0) / 100 })
          }
        />
        <NativeSelect
          label="Resolution code"
          description="Offered when the action worked"
          data={[{ value: '', label: 'None' }, ...codes]}
          value={action.resolutionCode ?? ''}
          onChange={(event) =>
            onChange({ resolutionCode: event.target.value || null })
          }
        />
      </SimpleGrid>
    </Stack>
  );
}
