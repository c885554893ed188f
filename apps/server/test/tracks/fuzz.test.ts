import { roadRouteSchema } from '@fault-tracker/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ProblemError } from '../../src/core/problem';
import { createRouter } from '../../src/features/routing/router';
import { readTrackFile } from '../../src/features/tracks/task';
import { at, block, roadFile } from '../routing/roads';
import { damaged } from '../support/damage';

const sound = roadFile(
  ...block({ maxspeed: '30 mph', oneway: 'yes', ref: 'B1' }),
);
const files = fc.oneof(
  {
    weight: 9,
    arbitrary: damaged(JSON.parse(sound)).map((file) => JSON.stringify(file)),
  },
  fc.nat(sound.length).map((length) => sound.slice(0, length)),
);

function readTracks(text) {
  for (const line of readTrackFile(Buffer.from(text)).lines) {
    expect(line.length).toBeGreaterThan(1);
    expect(line.flat().every((degrees) => Math.abs(degrees) <= 180)).toBe(true);
  }
}

function readRoads(text) {
  const { route } = createRouter(text)(at(10, 5), at(990, 295), 'en');
  if (route) roadRouteSchema.parse(route);
}

test.each([readTracks, readRoads])(
  '%o ends in a result or a clear refusal',
  (read) => {
    const outcomes = new Set();
    fc.assert(
      fc.property(files, (text) => {
        try {
          read(text);
          outcomes.add('result');
        } catch (error) {
          if (!(error instanceof ProblemError)) throw error;
          expect(error.message).toMatch(/^(The file|Feature \d+) /);
          outcomes.add('refusal');
        }
      }),
      { seed: 1, numRuns: 500 },
    );
    expect(outcomes.size).toBe(2);
  },
);
