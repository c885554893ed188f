import { expect } from 'vitest';

import { createFixRepository } from '@/features/guides/data/fix-repository';
import { GuidedFixes } from '@/features/guides/domain/guided-fixes';

/** The app's guided fixes, loaded from a test phone's disk. */
export async function fixesOn({ core }) {
  const repository = createFixRepository(core.userStore);
  const fixes = new GuidedFixes({ ...core, repository });
  const stop = fixes.run();
  await expect
    .poll(() => fixes.store.getState().status, { interval: 1 })
    .toBe('ready');
  return { fixes, stop };
}
