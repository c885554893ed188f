import { expect, test } from 'vitest';

import { newRailway } from '../support/phone';
import {
  expectEachOnceOrRefused,
  expectEqualToServer,
  quietServer,
} from './audit';
import { workShift } from './shift';

const WRITES = Number(process.env.SIMULATION_WRITES ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

/** A long run is many shifts, each with its own seed and organisation. */
const SHIFT_SIZE = Math.min(WRITES, 1000);
const seeds = Array.from(
  { length: Math.ceil(WRITES / SHIFT_SIZE) },
  (_, index) => SEED + index,
);

test.each(seeds)(
  `four phones make ${SHIFT_SIZE} writes, each applied once or shown as refused (seed %i)`,
  async (seed) => {
    const faults = {};
    const tally = (name) => (faults[name] = (faults[name] ?? 0) + 1);
    const railway = await newRailway();

    const shift = await workShift(railway, { seed, size: SHIFT_SIZE, tally });

    const server = await quietServer(railway, shift.phones, tally);
    const refused = expectEachOnceOrRefused(shift, server);
    for (const phone of shift.phones) {
      expectEqualToServer(phone, server);
      await phone.cached();
      await phone.restart();
      expectEqualToServer(phone, server);
    }
    expect(refused).toBeLessThan(SHIFT_SIZE / 2);
    if (seeds.length > 1)
      console.log(JSON.stringify({ seed, refused, ...faults }));
  },
  600_000,
);
