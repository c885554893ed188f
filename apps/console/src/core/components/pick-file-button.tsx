import { Button, type ButtonProps, FileButton } from '@mantine/core';
import { useRef } from 'react';

interface Props extends ButtonProps {
  accept: string;
  onPick: (file: File) => void;
}

export function PickFileButton({ accept, onPick, ...button }: Props) {
  const reset = useRef<() => void>(null);
  return (
    <FileButton
      accept={accept}
      resetRef={reset}
      onChange={(file) => {
        if (file) onPick(file);
        // So that the same file can be picked again once it is corrected.
        reset.current?.();
      }}
    >
      {(props) => <Button {...props} {...button} />}
    </FileButton>
  );
}
