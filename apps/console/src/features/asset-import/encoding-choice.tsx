import type { Decoding } from '@fault-tracker/contract/admin';
import { NativeSelect, Text } from '@mantine/core';

import { optionsOf } from '../../core/format';

const ENCODINGS: Record<string, string> = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Windows-1252 (Excel, Western Europe)',
  'windows-1250': 'Windows-1250 (Excel, Central Europe)',
  'windows-1251': 'Windows-1251 (Excel, Cyrillic)',
  'windows-1257': 'Windows-1257 (Excel, Baltic)',
  'utf-16': 'UTF-16 (Excel’s Unicode text)',
  'iso-8859-15': 'ISO 8859-15',
  cp850: 'CP850 (MS-DOS, Western Europe)',
  cp852: 'CP852 (MS-DOS, Central Europe)',
  cp437: 'CP437 (MS-DOS, United States)',
  macintosh: 'Mac Roman',
};

interface Props {
  value: string;
  disabled: boolean;
  onChange: (encoding: string) => void;
}

export const EncodingChoice = ({ value, disabled, onChange }: Props) => (
  <NativeSelect
    label="Encoding of a CSV file"
    description="If letters with accents look wrong, choose another."
    maw="24rem"
    data={optionsOf(ENCODINGS)}
    value={value}
    disabled={disabled}
    onChange={(event) => onChange(event.target.value)}
  />
);

/** Shows the texts on which the encoding has an effect. */
export function DecodedSamples({ decoding }: { decoding: Decoding }) {
  if (!decoding?.samples.length) return null;
  const { encoding, samples } = decoding;
  const isGarbled = samples.some((text) => /[\p{Cc}\uFFFD]/u.test(text));
  return (
    <Text c={isGarbled ? 'red' : undefined} role="status">
      Read as {ENCODINGS[encoding] ?? encoding}: {samples.join(' · ')}
      {isGarbled &&
        '. Some letters are unreadable, so choose another encoding. Excel’s is usually Windows-1252.'}
    </Text>
  );
}
