import { type ButtonProps, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';

import { useWrite } from '../queries';
import { FormDialog } from './form-dialog';
import { RowButton } from './row-button';

interface Props extends ButtonProps {
  label: string;
  question: string;
  consequence: string;
  action: () => unknown;
}

/** A button that asks before it does something that is hard to undo. */
export function ConfirmButton(props: Props) {
  const { label, question, consequence, action, ...button } = props;
  const [asking, { open, close }] = useDisclosure();
  const write = useWrite(async () => void (await action()), {
    onSuccess: close,
    inlineError: true,
  });
  return (
    <>
      <RowButton
        color="red"
        {...button}
        onClick={() => {
          write.reset();
          open();
        }}
      >
        {label}
      </RowButton>
      {asking && (
        <FormDialog
          destructive
          title={question}
          submitLabel={label}
          write={write}
          onClose={close}
          onSubmit={() => write.mutate()}
        >
          <Text>{consequence}</Text>
        </FormDialog>
      )}
    </>
  );
}
