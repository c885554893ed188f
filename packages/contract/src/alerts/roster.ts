import * as z from 'zod';

import { isOffDuty, userSchema } from '../accounts';

/** What decides whether an active user is alerted, and can be reached. */
export const rosterEntrySchema = userSchema
  .pick({
    id: true,
    role: true,
    areaIds: true,
    notifications: true,
    offDutyUntil: true,
  })
  .extend({
    /** False if the server has a push gateway, but no phone of this user. */
    reachable: z.boolean(),
  });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** Whether an alert sent now would get to this person. */
export const isAvailable = (person: RosterEntry, now: number) =>
  person.reachable && !isOffDuty(person, now);
