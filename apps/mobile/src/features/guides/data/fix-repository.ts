import {
  escalationCount,
  type FixMove,
  guidedFixSchema,
  guideSchema,
} from '@fault-tracker/contract';
import * as z from 'zod';

import type { UserStore } from '@/core/storage';

import type { Fix, FixRepository } from '../domain/fix';

const fixSchema: z.ZodType<Fix> = z
  .object({
    alarmId: z.string(),
    assetId: z.string(),
    guide: guideSchema,
    moves: z.array(z.custom<FixMove>()),
    typed: z.array(z.tuple([z.string(), z.string()])),
    lastActiveAt: z.number(),
    entryId: z.string(),
    logged: z
      .object({
        guidedPath: z.array(z.string()),
        guidedFix: guidedFixSchema.optional(),
        text: z.string().optional(),
      })
      .nullable(),
    reported: z.array(z.tuple([z.string(), z.boolean()])),
    escalations: z.number().optional(),
  })
  .transform((fix) => ({
    ...fix,
    escalations: fix.escalations ?? escalationCount(fix.guide, fix.moves),
  }));

export function createFixRepository(userStore: UserStore): FixRepository {
  const fixes = userStore.collection({
    name: 'guided-fix',
    version: 1,
    schema: fixSchema,
  });
  return {
    async readAll() {
      const alarmIds = await fixes.keys();
      const found = await Promise.all(alarmIds.map((id) => fixes.read(id)));
      return found.flatMap((fix) => fix ?? []);
    },
    save: (fix) => fixes.write(fix.alarmId, fix),
    remove: (alarmId) => fixes.remove(alarmId),
  };
}
