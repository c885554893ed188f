import { findByFaultCode } from '@fault-tracker/contract';
import {
  adminGuidesApi,
  type GuideFile,
  type StoredGuide,
} from '@fault-tracker/contract/admin';
import { Alert, Text } from '@mantine/core';

import { call } from '../../core/api';
import { FormDialog } from '../../core/components/form-dialog';
import { countOf } from '../../core/format';
import { showDone } from '../../core/notice';
import { useWrite } from '../../core/queries';

interface Props {
  file: GuideFile;
  stored: StoredGuide[];
  onClose: () => void;
}

export function ImportDialog({ file, stored, onClose }: Props) {
  const replaced = stored
    .map(({ guide }) => guide.faultCode)
    .filter((faultCode) => findByFaultCode(file.guides, faultCode));
  const write = useWrite(() => call(adminGuidesApi.import, { body: file }), {
    inlineError: true,
    onSuccess({ created, updated, unchanged }) {
      showDone(`${created} new, ${updated} updated, ${unchanged} unchanged.`);
      onClose();
    },
  });
  return (
    <FormDialog
      title={`Import ${countOf(file.guides.length, 'guide')}?`}
      submitLabel="Import"
      write={write}
      onClose={onClose}
      onSubmit={() => write.mutate()}
    >
      <Text>No mistake was found. Guides that are not in the file stay.</Text>
      {replaced.length > 0 && (
        <Alert color="orange" title="These guides are replaced">
          {replaced.join(', ')}
        </Alert>
      )}
    </FormDialog>
  );
}
