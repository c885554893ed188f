import { Stepper } from '@mantine/core';

export const Steps = ({ active }: { active: number }) => (
  <Stepper active={active} size="sm">
    {['File', 'Columns', 'Preview', 'Import'].map((label) => (
      <Stepper.Step key={label} label={label} />
    ))}
  </Stepper>
);
