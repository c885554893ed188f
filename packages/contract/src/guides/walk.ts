import { safetyStepsBefore } from './graph';
import type { CorrectiveAction, Guide, KnowledgeNode } from './guide';
import { bestFirst } from './success-rate';

/** After a break this long, safety steps are confirmed again. */
export const SAFETY_LAPSE_MS = 15 * 60 * 1000;

/** One thing that happened in a fix. A fix is a guide and a list of these. */
export type FixMove =
  | { kind: 'answer'; nodeId: string; answerIndex: number; reading?: number }
  /** A safety step confirmed out of turn: for a shortcut, or once more. */
  | { kind: 'confirm'; nodeId: string }
  /** A safety step that could not be confirmed. It escalates. */
  | { kind: 'refuse'; nodeId: string }
  /** An action chosen from a list. */
  | { kind: 'open'; actionId: string }
  | { kind: 'outcome'; actionId: string; fixed: boolean }
  /** An outcome that was taken back. The work may still have been done. */
  | { kind: 'tried'; actionId: string }
  | { kind: 'escalate' }
  /** An escalation that was taken back. The managers were told all the same. */
  | { kind: 'withdrawn' }
  /** The confirmations before it no longer hold. */
  | { kind: 'break' };

type FixPosition =
  | { kind: 'step'; node: KnowledgeNode }
  | { kind: 'confirm'; node: KnowledgeNode }
  | { kind: 'action'; action: CorrectiveAction }
  /**
   * An action that was shown, but whose confirmations no longer hold. Its result
   * can be given at once; its instructions show again after `node` is confirmed.
   */
  | { kind: 'result'; action: CorrectiveAction; node: KnowledgeNode }
  /** After "Not fixed": the untried actions, best first. */
  | { kind: 'alternatives'; actions: CorrectiveAction[] }
  | { kind: 'fixed'; action: CorrectiveAction }
  | { kind: 'escalation' };

const ESCALATION = { kind: 'escalation' } as const;

/** Whether a move decides where the fix stands. The others are only facts. */
const isDecision = ({ kind }: FixMove) =>
  kind !== 'confirm' &&
  kind !== 'tried' &&
  kind !== 'withdrawn' &&
  kind !== 'break';

export const findNode = (guide: Guide, id: string | null) =>
  guide.nodes.find((node) => node.id === id);

export const findAction = (guide: Guide, id: string | null) =>
  guide.actions.find((action) => action.id === id);

/** What to show after these moves. No work is shown while safety is open. */
export function positionOf(
  guide: Guide,
  moves: readonly FixMove[],
): FixPosition {
  const position = destinationOf(guide, moves);
  if (position.kind !== 'step' && position.kind !== 'action') return position;
  const node = firstUnconfirmed(guide, moves);
  if (!node) return position;
  const action = shownAction(guide, moves);
  return action ? { kind: 'result', action, node } : { kind: 'confirm', node };
}

/** The action at which the fix stands, if its instructions have been shown. */
function shownAction(guide: Guide, moves: readonly FixMove[]) {
  const position = destinationOf(guide, moves);
  if (position.kind !== 'action') return undefined;
  const arrival = moves.findLastIndex(isDecision) + 1;
  for (let end = arrival; end <= moves.length; end += 1) {
    if (!firstUnconfirmed(guide, moves.slice(0, end))) return position.action;
  }
  return undefined;
}

/** The action that the move at `index` leaves, shown but without a result. */
export function abandonedAction(
  guide: Guide,
  moves: readonly FixMove[],
  index: number,
) {
  const move = moves[index];
  if (move?.kind !== 'open' && move?.kind !== 'escalate') return undefined;
  const before = moves.slice(0, index);
  const action = shownAction(guide, before);
  // Taking back its result has noted it already, and opening it again leaves nothing.
  const isNoted = [
    ...before.slice(before.findLastIndex(isDecision) + 1),
    move,
  ].some((one) => 'actionId' in one && one.actionId === action?.id);
  return isNoted ? undefined : action;
}

function destinationOf(guide: Guide, moves: readonly FixMove[]): FixPosition {
  const lead = (nodeId: string | null, actionId: string | null) => {
    const node = findNode(guide, nodeId);
    if (node) return { kind: 'step', node } as const;
    const action = findAction(guide, actionId);
    return action ? ({ kind: 'action', action } as const) : ESCALATION;
  };

  const last = moves.findLast(isDecision);
  switch (last?.kind) {
    case undefined:
      return lead(guide.firstNodeId, null);
    case 'answer': {
      const answer = findNode(guide, last.nodeId)?.answers[last.answerIndex];
      return answer ? lead(answer.nextId, answer.actionId) : ESCALATION;
    }
    case 'open':
      return lead(null, last.actionId);
    case 'outcome': {
      const action = findAction(guide, last.actionId);
      if (last.fixed && action) return { kind: 'fixed', action };
      const tried = outcomesOf(moves);
      const actions = bestFirst(guide.actions).filter(
        ({ id }) => !tried.has(id),
      );
      return actions.length > 0
        ? { kind: 'alternatives', actions }
        : ESCALATION;
    }
    default:
      return ESCALATION;
  }
}

/** Testing a repair restores power, so work too ends what was confirmed. */
export const voidsConfirmations = ({ kind }: FixMove) =>
  kind === 'break' || kind === 'open' || kind === 'tried' || kind === 'outcome';

function firstUnconfirmed(guide: Guide, moves: readonly FixMove[]) {
  const last = moves.findLast(isDecision);
  const required =
    last?.kind === 'open'
      ? safetyStepsBefore(guide, last.actionId)
      : moves.flatMap((move) =>
          move.kind === 'answer' ? (findNode(guide, move.nodeId) ?? []) : [],
        );

  const confirmed = moves
    .slice(moves.findLastIndex(voidsConfirmations) + 1)
    .flatMap((move) =>
      move.kind === 'answer' || move.kind === 'confirm' ? move.nodeId : [],
    );
  return required.find(
    ({ id, kind }) => kind === 'safety' && !confirmed.includes(id),
  );
}

/** Whether each action with a result fixed the fault, by its id. */
export function outcomesOf(moves: readonly FixMove[]): Map<string, boolean> {
  return new Map(
    moves.flatMap((move) =>
      move.kind === 'outcome' ? [[move.actionId, move.fixed] as const] : [],
    ),
  );
}

/** How often the fix has come to an escalation, those taken back included. */
export const escalationCount = (guide: Guide, moves: readonly FixMove[]) =>
  moves.filter(({ kind }) => kind === 'withdrawn').length +
  Number(destinationOf(guide, moves).kind === 'escalation');

/**
 * The moves with one more. A move that does not belong to the present position,
 * such as the second of a double tap, changes nothing.
 */
export function advanceFix(
  guide: Guide,
  moves: readonly FixMove[],
  move: FixMove,
): readonly FixMove[] {
  if (!isAllowed(positionOf(guide, moves), move)) return moves;
  // A result that is given again at once only corrects a mistaken tap.
  const arrival = moves.findLastIndex(isDecision);
  const isCorrected = (earlier: FixMove, index: number) =>
    move.kind === 'outcome' &&
    earlier.kind === 'tried' &&
    earlier.actionId === move.actionId &&
    index > arrival;
  return [
    ...moves.filter((earlier, index) => !isCorrected(earlier, index)),
    move,
  ];
}

function isAllowed(position: FixPosition, move: FixMove): boolean {
  const isOver = position.kind === 'escalation' || position.kind === 'fixed';
  switch (move.kind) {
    case 'answer':
      return (
        position.kind === 'step' &&
        position.node.id === move.nodeId &&
        move.answerIndex in position.node.answers
      );
    case 'confirm':
      return (
        (position.kind === 'confirm' || position.kind === 'result') &&
        position.node.id === move.nodeId
      );
    case 'refuse':
      return (
        (position.kind === 'step' || position.kind === 'confirm') &&
        position.node.id === move.nodeId
      );
    case 'outcome':
      return (
        (position.kind === 'action' || position.kind === 'result') &&
        position.action.id === move.actionId
      );
    case 'open':
    case 'escalate':
      return !isOver;
    case 'break':
      return true;
    case 'tried':
    case 'withdrawn':
      return false;
  }
}

export const canStepBack = (moves: readonly FixMove[]) =>
  moves.some(isDecision);

/** Takes back the last decision. Work and escalations stay on record. */
export function stepBack(
  guide: Guide,
  moves: readonly FixMove[],
): readonly FixMove[] {
  const lastIndex = moves.findLastIndex(isDecision);
  const remaining = moves.flatMap((move, index): FixMove[] => {
    if (index !== lastIndex) return [move];
    return move.kind === 'outcome'
      ? [{ kind: 'tried', actionId: move.actionId }]
      : [];
  });
  return destinationOf(guide, moves).kind === 'escalation'
    ? [...remaining, { kind: 'withdrawn' }]
    : remaining;
}
