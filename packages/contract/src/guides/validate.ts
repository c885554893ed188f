import { traverseGuide } from './graph';
import {
  type ActionDraft,
  GUIDE_LIMITS,
  type GuideDraft,
  guideDraftSchema,
  type NodeDraft,
} from './guide';
import { findRangeFault, type RangeFault } from './readings';

interface GuideMistake {
  code:
    | RangeFault['code']
    | 'cycle'
    | 'dead_end'
    | 'unreachable'
    | 'unknown_id'
    | 'repeated_id'
    | 'two_targets'
    | 'wrong_answers'
    | 'incomplete_translation'
    | 'too_large';
  /** Such as `['nodes', 2]` or `['actions', 0]`; empty for the whole guide. */
  path: (string | number)[];
  /** An English sentence that names the node or action. */
  message: string;
}

type Fault = { code: GuideMistake['code']; text: string };

/** Everything that could strand or misdirect a maintainer in this guide. */
export function validateGuide(guide: GuideDraft): GuideMistake[] {
  if (JSON.stringify(guide).length > GUIDE_LIMITS.characters) {
    const message = `The guide is longer than ${GUIDE_LIMITS.characters} characters.`;
    return [{ code: 'too_large', path: [], message }];
  }
  const { order, loops } = traverseGuide(guide);
  if (order.length === 0) {
    const message = `The first step "${guide.firstNodeId}" does not exist.`;
    return [{ code: 'unknown_id', path: ['firstNodeId'], message }];
  }

  const ids = {
    nodes: new Set(guide.nodes.map(({ id }) => id)),
    actions: new Set(guide.actions.map(({ id }) => id)),
  };
  const reached = {
    nodes: new Set(order.map(({ id }) => id)),
    actions: new Set(
      order.flatMap(({ answers }) => answers.map(({ actionId }) => actionId)),
    ),
  };

  const check = <Part extends { id: string }>(
    list: 'nodes' | 'actions',
    parts: Part[],
    faultsOf: (part: Part) => Iterable<Fault>,
  ) =>
    parts.flatMap((part, index) => {
      const faults = [...faultsOf(part)];
      if (parts.findIndex(({ id }) => id === part.id) < index) {
        faults.push({ code: 'repeated_id', text: 'has an id already in use' });
      } else if (!reached[list].has(part.id)) {
        const text = 'cannot be reached from the first step';
        faults.push({ code: 'unreachable', text });
      }
      const name = `${list === 'nodes' ? 'Step' : 'Action'} "${part.id}"`;
      return faults.map(({ code, text }) => ({
        code,
        path: [list, index],
        message: `${name} ${text}.`,
      }));
    });

  return [
    ...check('nodes', guide.nodes, function* (node) {
      yield* targetFaults(node, ids);
      yield* answerFaults(node);
      for (const { to } of loops.filter(({ from }) => from === node)) {
        yield { code: 'cycle', text: `leads back to "${to.id}", in a cycle` };
      }
    }),
    ...check('actions', guide.actions, translationFaults),
  ];
}

function* targetFaults(
  node: NodeDraft,
  ids: Record<'nodes' | 'actions', Set<string>>,
): Iterable<Fault> {
  for (const { label, nextId, actionId } of node.answers) {
    if (nextId !== null && actionId !== null) {
      const text = `sends "${label}" to both a step and an action`;
      yield { code: 'two_targets', text };
    } else if (nextId !== null && !ids.nodes.has(nextId)) {
      const text = `sends "${label}" to the unknown step "${nextId}"`;
      yield { code: 'unknown_id', text };
    } else if (actionId !== null && !ids.actions.has(actionId)) {
      const text = `sends "${label}" to the unknown action "${actionId}"`;
      yield { code: 'unknown_id', text };
    }
  }
}

function* answerFaults({ kind, answers, unit }: NodeDraft): Iterable<Fault> {
  const wrong = (text: string): Fault => ({ code: 'wrong_answers', text });
  const ranges = answers.flatMap(({ range }) => range ?? []);

  if (answers.length === 0) {
    yield { code: 'dead_end', text: 'has no answer, so it is a dead end' };
  } else if (kind !== 'value') {
    if (ranges.length > 0)
      yield wrong('has a range but does not ask for a value');
    if (kind === 'safety' && answers.length > 1) {
      yield wrong('is a safety step, whose only answer is the confirmation');
    }
    if (new Set(answers.map(({ label }) => label)).size < answers.length) {
      yield wrong('has two answers with the same label');
    }
  } else if (ranges.length < answers.length) {
    yield wrong('asks for a value, so each answer needs a range');
  } else {
    if (unit === null) yield wrong('asks for a value but names no unit');
    if (answers.filter(({ expected }) => expected).length > 1) {
      yield wrong('has more than one expected range');
    }
    const fault = findRangeFault(ranges);
    if (fault) yield fault;
  }
}

function* translationFaults(action: ActionDraft): Iterable<Fault> {
  for (const [language, { steps, outdated }] of Object.entries(
    action.translations,
  )) {
    if (steps && !outdated && steps.length !== action.steps.length) {
      const text = `has ${action.steps.length} instructions, but ${steps.length} in "${language}"`;
      yield { code: 'incomplete_translation', text };
    }
  }
}

/** A draft in which {@link validateGuide} finds nothing. */
export const validGuideSchema = guideDraftSchema.superRefine(
  (guide, context) => {
    // A guide past its size limits is refused without being walked.
    if (context.issues.length > 0) return;
    for (const { path, message } of validateGuide(guide)) {
      context.addIssue({ code: 'custom', path, message });
    }
  },
);
