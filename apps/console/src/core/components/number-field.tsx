import { NumberInput, type NumberInputProps } from '@mantine/core';
import { useState } from 'react';

type Props = Omit<NumberInputProps, 'value' | 'onChange'> & {
  value?: number | null;
  onChange: (value: number | null) => void;
};

function toNumber(typed: string | number) {
  const number = Number.parseFloat(String(typed));
  return Number.isNaN(number) ? null : number;
}

/** Gives a number, or null while empty, and leaves `-` or `1.0` as typed. */
export function NumberField({ value = null, onChange, ...input }: Props) {
  const [typed, setTyped] = useState<string | number>('');
  return (
    <NumberInput
      {...input}
      hideControls
      allowedDecimalSeparators={['.', ',']}
      value={toNumber(typed) === value ? typed : (value ?? '')}
      onChange={(next) => {
        setTyped(next);
        if (toNumber(next) !== value) onChange(toNumber(next));
      }}
    />
  );
}
