import type { CorrectiveAction, Guide, GuideDraft } from './guide';

/** The administrator's figure weighs as much as this many outcomes. */
const STARTING_WEIGHT = 5;

export interface OutcomeTally {
  actionId: string;
  count: number;
  fixed: number;
}

export const successRateOf = (
  startingRate: number,
  { count, fixed }: Omit<OutcomeTally, 'actionId'>,
) =>
  count === 0
    ? startingRate
    : (startingRate * STARTING_WEIGHT + fixed) / (STARTING_WEIGHT + count);

/** The guide that phones get: the draft, with rates that follow outcomes. */
export function publishGuide(
  draft: GuideDraft,
  version: number,
  tallies: readonly OutcomeTally[] = [],
): Guide {
  const { faultCode } = draft;
  return {
    ...draft,
    version,
    nodes: draft.nodes.map((node) => ({ ...node, faultCode })),
    actions: draft.actions.map((action) => {
      const { count = 0, fixed = 0 } =
        tallies.find(({ actionId }) => actionId === action.id) ?? {};
      return {
        ...action,
        faultCode,
        successRate: successRateOf(action.successRate, { count, fixed }),
        outcomeCount: count,
      };
    }),
  };
}

export const bestFirst = (actions: readonly CorrectiveAction[]) =>
  [...actions].sort((a, b) => b.successRate - a.successRate);
