import { organisationApi, SEVERITIES } from '@fault-tracker/contract';
import {
  Checkbox,
  Fieldset,
  MultiSelect,
  NativeSelect,
  SimpleGrid,
  Stack,
  TextInput,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';

import { optionsOf } from '../../core/format';
import { useCall } from '../../core/queries';

/** How a closed alarm is written down in the chosen system. */
export function WorkOrderFields({
  form,
}: {
  form: UseFormReturnType<Record<string, unknown>>;
}) {
  const isMaximo = form.values.type === 'adapterA';
  const codes = useCall(organisationApi.config, {}).data?.resolutionCodes;
  return (
    <Fieldset legend="Work orders">
      <Stack>
        <NativeSelect
          label="An asset’s ID names"
          data={optionsOf(
            isMaximo
              ? { equipment: 'An asset', location: 'A location' }
              : { equipment: 'Equipment', location: 'A functional location' },
          )}
          {...form.getInputProps('assetsAs')}
        />
        <TextInput
          label={isMaximo ? 'Work type' : 'Notification type'}
          {...form.getInputProps(isMaximo ? 'workType' : 'notificationType')}
        />
        <SimpleGrid cols={{ base: 2, sm: 4 }}>
          {SEVERITIES.map((severity) => (
            <TextInput
              key={severity}
              label={`Priority for ${severity}`}
              placeholder="None sent"
              {...form.getInputProps(`priorities.${severity}`)}
            />
          ))}
        </SimpleGrid>
        <Checkbox
          label="Send a finished repair as completed"
          description="Otherwise it arrives as work to be planned, and someone may be sent again."
          {...form.getInputProps('sendAsCompleted', { type: 'checkbox' })}
        />
        {form.values.sendAsCompleted === true && (
          <MultiSelect
            label="Leave open when closed as"
            description="The resolution codes that leave work to do."
            data={codes}
            {...form.getInputProps('leaveOpenFor')}
          />
        )}
      </Stack>
    </Fieldset>
  );
}
