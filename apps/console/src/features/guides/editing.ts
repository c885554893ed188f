import {
  type ActionDraft,
  type GuideAnswer,
  type GuideDraft,
  type NodeDraft,
  type NodeKind,
  partsOf,
  type ReadingRange,
  type TranslatedPart,
} from '@fault-tracker/contract';
import { isEqual, pickBy, uniq } from 'es-toolkit';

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

/**
 * Answers that the writer has worked on stay; the usual ones are exchanged.
 * Ranges and the unit stay too, unseen, until {@link tidy} leaves them out.
 */
export function withKind(node: NodeDraft, kind: NodeKind): NodeDraft {
  const isUsual = (answer: GuideAnswer) =>
    USUAL_ANSWERS[node.kind].some((usual) =>
      isEqual(usual, { ...answer, nextId: null, actionId: null }),
    );
  const answers = node.answers.every(isUsual)
    ? USUAL_ANSWERS[kind].map((answer, index) => ({
        ...answer,
        nextId: node.answers[index]?.nextId ?? null,
        actionId: node.answers[index]?.actionId ?? null,
      }))
    : node.answers.map((answer) => ({
        ...answer,
        range: answer.range ?? (kind === 'value' ? OPEN_RANGE : null),
      }));
  return { ...node, kind, answers };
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
type Translation = TranslatedPart['translations'][string];

/** Without blank lines and blank texts, which the contract refuses. */
function tidyTranslations<Kind extends Translation>(
  translations: Record<string, Kind>,
) {
  const tidied = Object.entries(translations).flatMap(
    ([language, { outdated, ...texts }]) => {
      const written = Object.entries(texts as Texts)
        .map(
          ([name, text = '']) =>
            [name, Array.isArray(text) ? linesOf(text) : text.trim()] as const,
        )
        .filter(([, text]) => text.length > 0);
      return written.length > 0
        ? [[language, { ...Object.fromEntries(written), outdated }]]
        : [];
    },
  );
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
    unit: node.kind === 'value' ? orNull(node.unit) : null,
    translations: tidyTranslations(node.translations),
    answers: node.answers.map((answer) => ({
      ...answer,
      ...(node.kind !== 'value' && { range: null, expected: false }),
      translations: tidyTranslations(answer.translations),
    })),
  })),
  actions: guide.actions.map((action) => ({
    ...action,
    steps: linesOf(action.steps),
    translations: tidyTranslations(action.translations),
  })),
});

export const translatedLanguages = (guide: GuideDraft) =>
  uniq(partsOf(guide).flatMap(({ translations }) => Object.keys(translations)));

/** The languages in which one of these parts has an outdated translation. */
export const outdatedLanguages = (parts: TranslatedPart[]) =>
  uniq(
    parts.flatMap(({ translations }) =>
      Object.keys(pickBy(translations, ({ outdated }) => !!outdated)),
    ),
  );
