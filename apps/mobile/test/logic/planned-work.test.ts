import { expect, test } from 'vitest';

import { createPlannedWorkRepository } from '@/features/planned-work/data/planned-work-repository';

import { fates } from './sync/support/network';
import { newPhone, newRailway } from './sync/support/phone';

test.each([
  ['lost its reply, and is repeated', fates.loseReply, 'P1'],
  ['lost its reply, and is changed', fates.loseReply, 'P2'],
  ['never arrived, and is changed', fates.drop, 'P2'],
])(
  'a form whose first try %s silences only its last place',
  async (_, fate, nodeId) => {
    const railway = await newRailway();
    const phone = await newPhone(railway, railway.manager);
    const save = createPlannedWorkRepository(phone.core).createSaver();
    const work = {
      reason: 'Tamping',
      until: new Date(Date.now() + 3_600_000).toISOString(),
    };

    phone.network.on(/POST .planned-work/, fate, 1);
    expect((await save({ ...work, nodeId: 'P1' })).isErr()).toBe(true);
    expect((await save({ ...work, nodeId })).isOk()).toBe(true);
    await phone.settle();
    const standing = phone.view.plannedWork.filter(
      ({ until }) => until === work.until,
    );
    expect(standing).toMatchObject([{ nodeId }]);
  },
);
