import { METRES_PER_DEGREE, toLngLat } from '@fault-tracker/contract';

/** A position so many metres east and north of a spot on the equator. */
export const at = (east, north) => ({
  lng: east / METRES_PER_DEGREE,
  lat: north / METRES_PER_DEGREE,
});

/** A route at 10 m/s with a left turn at each of its inner points. */
export function routeThrough(...points) {
  const steps = points.map(([east, north], pointIndex) => {
    const next = points[pointIndex + 1];
    const distanceM = next ? Math.hypot(next[0] - east, next[1] - north) : 0;
    const maneuver = pointIndex === 0 ? 'depart' : next ? 'left' : 'arrive';
    const instruction = `Step ${pointIndex}: ${maneuver}`;
    const durationS = distanceM / 10;
    return { maneuver, instruction, pointIndex, distanceM, durationS };
  });
  const distanceM = steps.reduce((sum, step) => sum + step.distanceM, 0);
  const coordinates = points.map((point) => toLngLat(at(...point)));
  return {
    distanceM,
    durationS: distanceM / 10,
    geometry: { type: 'LineString', coordinates },
    steps,
  };
}
