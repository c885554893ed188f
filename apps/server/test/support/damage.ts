import fc from 'fast-check';

const oddValue = fc.oneof(
  fc.constantFrom(
    ...[undefined, null, true, [], [[]], {}, { toString: 1 }],
    ...[0, -1, 0.5, 90, 180, 5e-324, 1e308],
    ...[
      '',
      ' ',
      'a\0b',
      '\ud800',
      '__proto__',
      'constructor',
      '🚂'.repeat(150),
    ],
    ...[
      '0000-01-01T00:00:00Z',
      '0001-01-01T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
    ],
  ),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const placesIn = (value) =>
  typeof value === 'object' && value
    ? Object.keys(value).flatMap((key) => [
        [value, key],
        ...placesIn(value[key]),
      ])
    : [];

/** Copies of a sound JSON value in which a few parts are odd or missing. */
export const damaged = (sound: object) =>
  fc
    .array(fc.tuple(fc.noBias(fc.nat()), oddValue), {
      minLength: 1,
      maxLength: 4,
    })
    .map((changes) => {
      const copy = JSON.parse(JSON.stringify(sound));
      const places = placesIn(copy);
      for (const [at, value] of changes) {
        const [parent, key] = places[at % places.length];
        parent[key] = value;
      }
      return copy;
    });
