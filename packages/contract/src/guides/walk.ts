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
  /** An outcome that was stepped back over: the work was still done. */
  | { kind: 'tried'; actionId: string }
  | { kind: 'escalate' }
  /** The confirmations before it no longer hold. */
  | { kind: 'break' };

export type FixPosition =
  | { kind: 'step'; node: KnowledgeNode }
  | { kind: 'confirm'; node: KnowledgeNode }
  | { kind: 'action'; action: CorrectiveAction }
  /** After "Not fixed": the untried actions, best first. */
  | { kind: 'alternatives'; actions: CorrectiveAction[] }
  | { kind: 'fixed'; action: CorrectiveAction }
  | { kind: 'escalation' };

const ESCALATION = { kind: 'escalation' } as const;

/** Whether a move decides where the fix stands. The others are only facts. */
const isDecision = ({ kind }: FixMove) =>
  kind !== 'confirm' && kind !== 'tried' && kind !== 'break';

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
  return node ? { kind: 'confirm', node } : position;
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

/** Whether each action that was carried out fixed the fault, by its id. */
export function outcomesOf(moves: readonly FixMove[]): Map<string, boolean> {
  return new Map(
    moves.flatMap((move) =>
      move.kind === 'outcome' || move.kind === 'tried'
        ? [[move.actionId, move.kind === 'outcome' && move.fixed] as const]
        : [],
    ),
  );
}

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
  const isCorrected = (earlier: FixMove) =>
    move.kind === 'outcome' &&
    earlier.kind === 'tried' &&
    earlier.actionId === move.actionId;
  return [...moves.filter((earlier) => !isCorrected(earlier)), move];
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
      return position.kind === 'confirm' && position.node.id === move.nodeId;
    case 'refuse':
      return 'node' in position && position.node.id === move.nodeId;
    case 'outcome':
      return position.kind === 'action' && position.action.id === move.actionId;
    case 'open':
    case 'escalate':
      return !isOver;
    case 'break':
      return true;
    case 'tried':
      return false;
  }
}

export const canStepBack = (moves: readonly FixMove[]) =>
  moves.some(isDecision);

/** Takes back the last decision. Work that was carried out stays on record. */
export function stepBack(moves: readonly FixMove[]): readonly FixMove[] {
  const lastIndex = moves.findLastIndex(isDecision);
  return moves.flatMap((move, index): FixMove[] => {
    if (index !== lastIndex) return [move];
    return move.kind === 'outcome'
      ? [{ kind: 'tried', actionId: move.actionId }]
      : [];
  });
}
