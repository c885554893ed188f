import type {
  ActionDraft,
  GuideAnswer,
  GuideDraft,
  NodeDraft,
  NodeKind,
  ReadingRange,
} from '@fault-tracker/contract';

/** The language of a guide's own texts; all others are translations. */
export const BASE_LANGUAGE = 'en';

export const KIND_LABELS: Record<NodeKind, string> = {
  safety: 'Safety confirmation',
  choice: 'Choice',
  value: 'Measured value',
};

export const OPEN_RANGE: ReadingRange = {
  min: null,
  max: null,
  minIncluded: true,
  maxIncluded: false,
};

export const newAnswer = (
  label: string,
  rest?: Partial<GuideAnswer>,
): GuideAnswer => ({
  label,
  nextId: null,
  actionId: null,
  range: null,
  expected: false,
  translations: {},
  ...rest,
});

const USUAL_ANSWERS: Record<NodeKind, GuideAnswer[]> = {
  safety: [newAnswer('Confirmed')],
  choice: [newAnswer('Yes'), newAnswer('No')],
  value: [
    newAnswer('Too low', { range: OPEN_RANGE }),
    newAnswer('As expected', {
      range: { ...OPEN_RANGE, maxIncluded: true },
      expected: true,
    }),
    newAnswer('Too high', { range: { ...OPEN_RANGE, minIncluded: false } }),
  ],
};

export const newNode = (id: string, kind: NodeKind = 'choice'): NodeDraft => ({
  id,
  kind,
  question: '',
  detail: null,
  summary: null,
  mediaUrl: null,
  mediaKind: 'picture',
  unit: null,
  answers: USUAL_ANSWERS[kind],
  translations: {},
});

export const newAction = (id: string): ActionDraft => ({
  id,
  title: '',
  steps: [],
  successRate: 0.5,
  resolutionCode: null,
  translations: {},
});

/** Every guide begins with protection. */
export const NEW_GUIDE: GuideDraft = {
  faultCode: '',
  example: false,
  firstNodeId: 'step-1',
  nodes: [newNode('step-1', 'safety')],
  actions: [],
};

/** Answers that the writer has worded stay; the usual ones are exchanged. */
export function withKind(node: NodeDraft, kind: NodeKind): NodeDraft {
  const usual = USUAL_ANSWERS[node.kind].map(({ label }) => label);
  const worded = node.answers.some(
    ({ label, translations }) =>
      !usual.includes(label) || Object.keys(translations).length > 0,
  );
  const answers = worded
    ? node.answers.map((answer) => ({
        ...answer,
        range: kind === 'value' ? OPEN_RANGE : null,
        expected: false,
      }))
    : USUAL_ANSWERS[kind].map((answer, index) => ({
        ...answer,
        nextId: node.answers[index]?.nextId ?? null,
        actionId: node.answers[index]?.actionId ?? null,
      }));
  return { ...node, kind, answers, unit: null };
}

/**
 * An id that no part has and no answer still names. `taken` holds those with
 * recorded outcomes, which a new action must not inherit.
 */
export function freeId(
  prefix: 'step' | 'action',
  guide: GuideDraft,
  taken: string[],
) {
  const used = new Set([
    ...taken,
    guide.firstNodeId,
    ...guide.actions.map(({ id }) => id),
    ...guide.nodes.flatMap(({ id, answers }) => [
      id,
      ...answers.flatMap(({ nextId, actionId }) => [nextId, actionId]),
    ]),
  ]);
  let number = 1;
  while (used.has(`${prefix}-${number}`)) number += 1;
  return `${prefix}-${number}`;
}

type Texts = Record<string, string | string[] | undefined>;

/** Without blank lines and blank texts, which the contract refuses. */
function tidyTranslations<Kind extends Texts>(
  translations: Record<string, Kind>,
) {
  const tidied = Object.entries(translations).flatMap(([language, texts]) => {
    const written = Object.entries(texts)
      .map(
        ([name, text = '']) =>
          [name, Array.isArray(text) ? linesOf(text) : text.trim()] as const,
      )
      .filter(([, text]) => text.length > 0);
    return written.length > 0 ? [[language, Object.fromEntries(written)]] : [];
  });
  return Object.fromEntries(tidied) as Record<string, Kind>;
}

const linesOf = (lines: string[]) => lines.filter((line) => line.trim());
const orNull = (text: string | null) => text?.trim() || null;

/** The guide to check and save, from what the forms hold. */
export const tidy = (guide: GuideDraft): GuideDraft => ({
  ...guide,
  nodes: guide.nodes.map((node) => ({
    ...node,
    detail: orNull(node.detail),
    summary: orNull(node.summary),
    mediaUrl: orNull(node.mediaUrl),
    unit: orNull(node.unit),
    translations: tidyTranslations(node.translations),
    answers: node.answers.map((answer) => ({
      ...answer,
      translations: tidyTranslations(answer.translations),
    })),
  })),
  actions: guide.actions.map((action) => ({
    ...action,
    steps: linesOf(action.steps),
    translations: tidyTranslations(action.translations),
  })),
});

export const translatedLanguages = ({ nodes, actions }: GuideDraft) => [
  ...new Set(
    [...nodes, ...nodes.flatMap(({ answers }) => answers), ...actions].flatMap(
      ({ translations }) => Object.keys(translations),
    ),
  ),
];
