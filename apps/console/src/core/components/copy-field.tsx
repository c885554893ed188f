import { Button, Group, Textarea } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';

export function CopyField({ label, value }: Record<'label' | 'value', string>) {
  const { copy, copied, error } = useClipboard();
  return (
    <Group align="end" gap="xs">
      <Textarea
        flex="1 1 14rem"
        readOnly
        autosize
        size="xs"
        label={label}
        labelProps={{ size: 'sm' }}
        value={value}
        // Browsers give the clipboard only to pages served over HTTPS.
        error={error && 'The browser refused. Select the text and copy it.'}
        onFocus={(event) => event.target.select()}
        styles={{ input: { fontFamily: 'monospace', wordBreak: 'break-all' } }}
      />
      <Button variant="light" size="xs" w={80} onClick={() => copy(value)}>
        {copied ? 'Copied' : 'Copy'}
      </Button>
    </Group>
  );
}
