import { Alert, Button } from '@mantine/core';

import { ApiError } from '../api';
import { Failure } from './loaded';

interface Props {
  error: Error | null;
  onReplace: (() => void) | undefined;
}

/** Why a save failed. A colleague's newer version can be replaced on purpose. */
export const SaveFailure = ({ error, onReplace }: Props) =>
  onReplace && error instanceof ApiError && error.problem?.current ? (
    <Alert color="orange" title={error.message}>
      <Button variant="default" onClick={onReplace}>
        Replace it with mine
      </Button>
    </Alert>
  ) : (
    <Failure error={error} />
  );
