/** What a van may do on one way of the road file. */
export interface Road {
  name: string;
  ref: string;
  speedMps: number;
  forward: boolean;
  backward: boolean;
  roundabout: boolean;
  /** Private or for access only, as a railway's own roads are: no shortcut. */
  restricted: boolean;
}

/** Every kind of `highway` that a van can use, and its usual speed in km/h. */
const USUAL_SPEEDS = new Map([
  ['motorway', 100],
  ['motorway_link', 50],
  ['trunk', 80],
  ['trunk_link', 45],
  ['primary', 60],
  ['primary_link', 40],
  ['secondary', 50],
  ['secondary_link', 35],
  ['tertiary', 40],
  ['tertiary_link', 30],
  ['unclassified', 30],
  ['road', 30],
  ['residential', 25],
  ['service', 15],
  ['track', 15],
  ['living_street', 8],
]);

/** Lights and junctions keep the average below the limit. */
const SHARE_OF_LIMIT = 0.8;
const MAX_SPEED_KMH = 110;
const KM_PER_MILE = 1.609;

/** The most specific tag decides. */
const ACCESS_TAGS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const OPEN = ['', 'yes', 'permissive', 'designated'];
const CLOSED = ['no', 'psv', 'bus', 'emergency', 'military'];

function speedKmh(maxspeed: string, usual: number): number {
  const limit =
    Number.parseFloat(maxspeed) * (maxspeed.includes('mph') ? KM_PER_MILE : 1);
  return limit > 0 ? Math.min(limit * SHARE_OF_LIMIT, MAX_SPEED_KMH) : usual;
}

/** Reads OpenStreetMap's tags; undefined for a way that a van cannot use. */
export function roadOf(tags: Record<string, unknown>): Road | undefined {
  const tag = (key: string) =>
    typeof tags[key] === 'object' ? '' : String(tags[key] ?? '');

  const usualSpeed = USUAL_SPEEDS.get(tag('highway'));
  const access = ACCESS_TAGS.map(tag).find(Boolean) ?? '';
  // A reversible lane may run either way at any given hour.
  const unusable = tag('area') === 'yes' || tag('oneway') === 'reversible';
  if (!usualSpeed || unusable || CLOSED.includes(access)) return undefined;

  const roundabout = ['roundabout', 'circular'].includes(tag('junction'));
  const impliedOneWay = roundabout || tag('highway') === 'motorway';
  const oneway = tag('oneway') || (impliedOneWay ? 'yes' : 'no');
  return {
    name: tag('name'),
    ref: tag('ref'),
    speedMps: speedKmh(tag('maxspeed'), usualSpeed) / 3.6,
    forward: !['-1', 'reverse'].includes(oneway),
    backward: !['yes', 'true', '1'].includes(oneway),
    roundabout,
    restricted: !OPEN.includes(access),
  };
}
