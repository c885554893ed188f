import { type CommandRule, record } from './define';
import { inProgress } from './progress';

/** What a new logbook entry does to its alarm. It has no call of its own. */
export const log: CommandRule<{ entryId: string; guidedSteps: number }> = {
  refusal: () => null,
  conflict: null,
  apply: (alarm, { entryId, guidedSteps }, context) =>
    record(inProgress(alarm), context, {
      kind: 'logged',
      entryId,
      guidedSteps,
    }),
};
