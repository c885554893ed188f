import { memo, useMemo } from 'react';

import { useServerQuery, useTracksVersion } from '@/core/sync';
import { sizes, useTheme } from '@/core/theme';
import { useServices } from '@/wiring';

import type { Viewport } from '../../domain/bounds';
import { boxLines, trackIn } from '../../domain/track-lines';
import { MapLine } from './map-canvas';

export const TrackLayer = memo(function TrackLayer({
  viewport,
}: {
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const { tracks } = useServices();
  const version = useTracksVersion() ?? '';
  const { data } = useServerQuery(['tracks', version], () =>
    tracks.load(version),
  );
  const lines = useMemo(() => boxLines(data ?? []), [data]);

  return trackIn(lines, viewport).map(({ id, points }) => (
    <MapLine
      key={id}
      points={points}
      color={colors.muted}
      width={sizes.line.track}
      layer={0}
    />
  ));
});
