import {
  findAction,
  findNode,
  type FixMove,
  type Guide,
  MAX_PATH_LINES,
  positionOf,
  translateGuide,
} from '@fault-tracker/contract';

import { formattersFor, i18n } from '@/core/translations';

import type { Fix } from './fix';

/** One thing that was done, in words. */
export interface PathStop {
  kind:
    | 'safety'
    | 'answer'
    | 'reading'
    | 'unexpected'
    | 'refused'
    | 'failed'
    | 'fixed'
    | 'break';
  question: string;
  /** The question in a few words, where the guide gives them. */
  summary: string;
  result: string;
}

/** A number with as many decimals as it has, and the language's separator. */
export function figureText(value: number, language: string) {
  // Without grouping, since "1,200" would be read back as 1.2.
  return value.toLocaleString(formattersFor(language).locale, {
    useGrouping: false,
    maximumFractionDigits: 6,
  });
}

function stopOf(
  guide: Guide,
  move: FixMove,
  language: string,
): PathStop | null {
  const t = i18n.getFixedT(language, 'guides');
  const stop = (kind: PathStop['kind'], question: string, result: string) => ({
    kind,
    question,
    summary: question,
    result,
  });

  if (move.kind === 'break') return stop('break', t('path.break'), '');
  if (move.kind === 'outcome' || move.kind === 'tried') {
    const title = findAction(guide, move.actionId)?.title ?? move.actionId;
    return move.kind === 'outcome' && move.fixed
      ? stop('fixed', title, t('fixed'))
      : stop('failed', title, t('notFixed'));
  }

  const node = 'nodeId' in move && findNode(guide, move.nodeId);
  if (!node) return null;
  const at = (kind: PathStop['kind'], result: string) => ({
    ...stop(kind, node.question, result),
    summary: node.summary ?? node.question,
  });

  if (move.kind === 'refuse') return at('refused', t('path.notConfirmed'));
  if (move.kind !== 'answer' || node.kind === 'safety') {
    return at('safety', t('path.confirmed'));
  }
  const { label = '', expected } = node.answers[move.answerIndex] ?? {};
  if (move.reading === undefined) return at('answer', label);
  return at(
    expected || !node.answers.some((each) => each.expected)
      ? 'reading'
      : 'unexpected',
    `${figureText(move.reading, language)} ${node.unit} (${label})`,
  );
}

/** What was done so far. `guide` is already in the language. */
export const stopsOf = (
  guide: Guide,
  moves: readonly FixMove[],
  language: string,
) =>
  moves
    // A break matters only once work has gone on after it.
    .filter(({ kind }, index) => kind !== 'break' || index < moves.length - 1)
    .flatMap((move) => stopOf(guide, move, language) ?? []);

/** The fix written out, so that it stays readable when the guide changes. */
export function describeFix(
  fix: Pick<Fix, 'guide' | 'moves'>,
  language: string,
) {
  const t = i18n.getFixedT(language, 'guides');
  const guide = translateGuide(fix.guide, language);
  const position = positionOf(guide, fix.moves);
  const title = 'action' in position ? position.action.title : '';

  const lines = stopsOf(guide, fix.moves, language).map(
    ({ question, result }) => (result ? `${question} · ${result}` : question),
  );
  if (position.kind === 'action') lines.push(t('path.action', { title }));
  if (position.kind === 'escalation') lines.push(t('path.escalated'));

  const { faultCode } = guide;
  const ending = position.kind === 'confirm' ? 'step' : position.kind;
  return {
    text: t(`entry.${ending}`, { faultCode, title }),
    guidedPath: lines.slice(-MAX_PATH_LINES),
  };
}

/** What a close carries of the fix: its path, and what worked if anything did. */
export function resolutionOf(fix: Fix, language: string) {
  const { guidedPath } = describeFix(fix, language);
  const position = positionOf(translateGuide(fix.guide, language), fix.moves);
  if (position.kind !== 'fixed') return { guidedPath };
  const { title, resolutionCode } = position.action;
  const resolutionNote = i18n.getFixedT(language, 'guides')('closeNote', {
    title,
  });
  return {
    guidedPath,
    initial: { resolutionCode: resolutionCode ?? undefined, resolutionNote },
  };
}
