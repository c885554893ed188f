import {
  abandonedAction,
  findAction,
  findNode,
  type FixMove,
  type FixRecord,
  type Guide,
  type LogbookEntry,
  MAX_PATH_LINES,
  type PathLineKind,
  positionOf,
  translateGuide,
} from '@fault-tracker/contract';

import type { View } from '@/core/sync';
import { entriesMatching } from '@/core/sync/view/selectors';
import { dotted, formattersFor, i18n } from '@/core/translations';

import type { Fix } from './fix';

/** One thing that was done, in words. */
export interface PathStop {
  kind: PathLineKind;
  question: string;
  /** The question in a few words, where the guide gives them. */
  summary: string;
  result: string;
}

/** A number with as many decimals as it has, and the language's separator. */
export function figureText(value: number, language: string) {
  // Without grouping, since "1,200" is ambiguous.
  return value.toLocaleString(formattersFor(language).locale, {
    useGrouping: false,
    maximumFractionDigits: 6,
  });
}

const stop = (kind: PathLineKind, question: string, result = ''): PathStop => ({
  kind,
  question,
  summary: question,
  result,
});

function stopOf(
  guide: Guide,
  move: FixMove,
  language: string,
): PathStop | null {
  const t = i18n.getFixedT(language, 'guides');
  if (move.kind === 'break') return stop('break', t('path.break'));
  if (move.kind === 'withdrawn') {
    return stop('escalated', t('path.escalated'), t('path.takenBack'));
  }
  if (move.kind === 'outcome' || move.kind === 'tried') {
    const title = findAction(guide, move.actionId)?.title ?? move.actionId;
    if (move.kind === 'tried') return stop('action', title, t('path.noResult'));
    return move.fixed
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
  moves.flatMap((move, index) => {
    // A break matters only once work has gone on after it.
    if (move.kind === 'break' && index === moves.length - 1) return [];
    const left = abandonedAction(guide, moves, index);
    const shown: FixMove = left ? { kind: 'tried', actionId: left.id } : move;
    return stopOf(guide, shown, language) ?? [];
  });

const RESULTS = {
  step: 'open',
  confirm: 'open',
  action: 'open',
  result: 'open',
  alternatives: 'not_fixed',
  fixed: 'fixed',
  escalation: 'escalated',
} as const;

/** The fix written out, so that it stays readable when the guide changes. */
export function describeFix(
  fix: Pick<Fix, 'guide' | 'moves'>,
  language: string,
): Pick<FixRecord, 'guidedPath' | 'guidedFix'> {
  const t = i18n.getFixedT(language, 'guides');
  const guide = translateGuide(fix.guide, language);
  const position = positionOf(guide, fix.moves);

  const stops = stopsOf(guide, fix.moves, language);
  if (position.kind === 'action' || position.kind === 'result') {
    stops.push(
      stop('action', t('path.action', { title: position.action.title })),
    );
  }
  if (position.kind === 'escalation')
    stops.push(stop('escalated', t('path.escalated')));

  const kept = stops.slice(-MAX_PATH_LINES);
  return {
    guidedPath: kept.map(({ question, result }) => dotted(question, result)),
    guidedFix: {
      faultCode: guide.faultCode,
      result: RESULTS[position.kind],
      lineKinds: kept.map(({ kind }) => kind),
    },
  };
}

/**
 * All that was tried on an alarm: the paths of other fixes, then the one in
 * progress. `entries` are the alarm's, newest first.
 */
export function stepsTried(
  entries: readonly LogbookEntry[],
  fix: Fix | undefined,
  language: string,
) {
  const current = fix ? describeFix(fix, language).guidedPath : [];
  const others = entries.filter(({ id }) => id !== fix?.entryId).reverse();
  const recorded = new Set([
    ...current,
    ...others.flatMap((entry) => (entry.guidedFix ? entry.guidedPath : [])),
  ]);
  // A refused close that was saved in the logbook repeats its fixes' paths.
  const earlier = others.flatMap(({ guidedFix, guidedPath }) =>
    !guidedFix && guidedPath.every((line) => recorded.has(line))
      ? []
      : guidedPath,
  );
  return [...earlier, ...current].slice(-MAX_PATH_LINES);
}

/** The same, from the entries that are on the phone now. */
export const stepsTriedOn = (view: View, alarmId: string, fix?: Fix) =>
  stepsTried(
    entriesMatching({ alarmId })(view.logbook.all()),
    fix,
    i18n.language,
  );

/** The close form's code and note, once an action has fixed the fault. */
export function resolutionOf(fix: Fix, language: string) {
  const position = positionOf(translateGuide(fix.guide, language), fix.moves);
  if (position.kind !== 'fixed') return undefined;
  const { title, resolutionCode } = position.action;
  return {
    resolutionCode: resolutionCode ?? undefined,
    resolutionNote: i18n.getFixedT(language, 'guides')('closeNote', { title }),
  };
}
