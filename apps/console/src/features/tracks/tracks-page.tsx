import { adminTracksApi, TRACK_LIMITS } from '@fault-tracker/contract/admin';
import { Alert, Group, Text } from '@mantine/core';

import { call } from '../../core/api';
import { ConfirmButton } from '../../core/components/confirm-button';
import { Failure, Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { PickFileButton } from '../../core/components/pick-file-button';
import { assertFits } from '../../core/files';
import {
  countOf,
  formatMegabytes,
  formatNumber,
  formatTime,
} from '../../core/format';
import { useCall, useWrite } from '../../core/queries';

function uploadTracks(file: File) {
  assertFits(file, TRACK_LIMITS.bytes);
  return call(adminTracksApi.upload, { upload: { file } });
}

export function TracksPage() {
  const summary = useCall(adminTracksApi.summary, {});
  const upload = useWrite(uploadTracks, { inlineError: true });
  return (
    <Page
      title="Track lines"
      description="Drawn on the app's map."
      backTo="/equipment"
    >
      <Loaded query={summary}>
        {({ lines, points, updatedAt }) => (
          <Alert
            role="status"
            color={updatedAt ? 'green' : 'gray'}
            title={
              updatedAt ? countOf(lines, 'track line') : 'No track lines yet'
            }
          >
            {updatedAt &&
              `${countOf(points, 'position')}, uploaded ${formatTime(updatedAt)}.`}
          </Alert>
        )}
      </Loaded>
      <Text>
        Upload a GeoJSON file of lines in WGS 84, up to{' '}
        {formatMegabytes(TRACK_LIMITS.bytes)} and{' '}
        {formatNumber(TRACK_LIMITS.points)} positions. It replaces all present
        lines.
      </Text>
      <Failure error={upload.error} />
      {upload.data && upload.data.skipped > 0 && (
        <Alert color="orange">
          Left out, as not a line: {countOf(upload.data.skipped, 'feature')}.
        </Alert>
      )}
      <Group gap="xs">
        <PickFileButton
          accept=".geojson,.json"
          loading={upload.isPending}
          onPick={upload.mutate}
        >
          Upload track lines
        </PickFileButton>
        {summary.data?.updatedAt && (
          <ConfirmButton
            size="sm"
            label="Remove all"
            question="Remove all track lines?"
            consequence="The map then shows the assets only."
            action={() => call(adminTracksApi.remove, {})}
          />
        )}
      </Group>
    </Page>
  );
}
