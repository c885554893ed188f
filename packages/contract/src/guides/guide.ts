import * as z from 'zod';

import { resolutionCodeSchema } from '../alarms/fields';
import {
  faultCodeSchema,
  isSameFaultCode,
  languageSchema,
  text,
} from '../common';
import { mediaIdOf } from '../media';

export const GUIDE_LIMITS = {
  nodes: 150,
  actions: 50,
  answers: 8,
  actionSteps: 30,
  /** Of the whole guide as JSON, so that a phone can store it as one value. */
  characters: 250_000,
} as const;

const NODE_KINDS = ['choice', 'value', 'safety'] as const;
export type NodeKind = (typeof NODE_KINDS)[number];

export const guidePartIdSchema = text(1, 64);

const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

/**
 * By language tag. A text that is left out falls back to the English one, and
 * so does an `outdated` translation, whose English has changed since.
 */
const translationsOf = <Shape extends z.ZodRawShape>(texts: Shape) =>
  z
    .record(
      languageSchema,
      z.object({ ...texts, outdated: z.boolean() }).partial(),
    )
    .default({});

const guideMediaUrlSchema = text(1, 2000).refine(
  (url) => mediaIdOf(url) !== undefined || /^https?:\/\/[^\s/]\S*$/i.test(url),
  'Neither stored media nor an http(s) address',
);

/** The readings that choose an answer. A null end is open. */
const readingRangeSchema = z.object({
  min: optional(z.number()),
  max: optional(z.number()),
  minIncluded: z.boolean().default(true),
  maxIncluded: z.boolean().default(false),
});
export type ReadingRange = z.output<typeof readingRangeSchema>;

const answerTexts = { label: text(1, 100) };

/** With neither `nextId` nor `actionId`, an answer escalates. */
const answerSchema = z.object({
  ...answerTexts,
  nextId: optional(guidePartIdSchema),
  actionId: optional(guidePartIdSchema),
  /** On a value node only, as is `expected`. */
  range: optional(readingRangeSchema),
  /** Its range is what healthy equipment reads. */
  expected: z.boolean().default(false),
  translations: translationsOf(answerTexts),
});
export type GuideAnswer = z.output<typeof answerSchema>;

const nodeTexts = {
  question: text(1, 500),
  /** How to do it, shown below the question. */
  detail: text(1, 1000),
  /** A few words that stand for the question in the path. */
  summary: text(1, 80),
};

const nodeDraftSchema = z.object({
  id: guidePartIdSchema,
  /** A safety node has one answer, the confirmation. */
  kind: z.enum(NODE_KINDS).default('choice'),
  question: nodeTexts.question,
  detail: optional(nodeTexts.detail),
  summary: optional(nodeTexts.summary),
  mediaUrl: optional(guideMediaUrlSchema),
  mediaKind: z.enum(['picture', 'video']).default('picture'),
  unit: optional(text(1, 16)),
  answers: z.array(answerSchema).max(GUIDE_LIMITS.answers),
  translations: translationsOf(nodeTexts),
});
export type NodeDraft = z.output<typeof nodeDraftSchema>;

const actionTexts = {
  title: text(1, 200),
  steps: z.array(text(1, 500)).min(1).max(GUIDE_LIMITS.actionSteps),
};

const actionDraftSchema = z.object({
  id: guidePartIdSchema,
  ...actionTexts,
  /** In a draft, the administrator's starting figure. */
  successRate: z.number().min(0).max(1),
  /** Filled into the close sheet when the action worked. */
  resolutionCode: optional(resolutionCodeSchema),
  translations: translationsOf(actionTexts),
});
export type ActionDraft = z.output<typeof actionDraftSchema>;

/** A guide as it is written, exported and imported. */
export const guideDraftSchema = z.object({
  faultCode: faultCodeSchema,
  /** Not an approved procedure; the app says so on every step. */
  example: z.boolean().default(false),
  firstNodeId: guidePartIdSchema,
  nodes: z.array(nodeDraftSchema).min(1).max(GUIDE_LIMITS.nodes),
  actions: z.array(actionDraftSchema).max(GUIDE_LIMITS.actions),
});
export type GuideDraft = z.output<typeof guideDraftSchema>;
export type GuideDraftInput = z.input<typeof guideDraftSchema>;

const knowledgeNodeSchema = nodeDraftSchema.extend({ faultCode: z.string() });
export type KnowledgeNode = z.output<typeof knowledgeNodeSchema>;

const correctiveActionSchema = actionDraftSchema.extend({
  faultCode: z.string(),
  /** How many recorded outcomes `successRate` has followed. */
  outcomeCount: z.number(),
});
export type CorrectiveAction = z.output<typeof correctiveActionSchema>;

/** The steps and corrective actions of one fault code, as phones get them. */
export const guideSchema = guideDraftSchema.extend({
  /** Rises with each change of content, but not with an outcome. */
  version: z.number(),
  nodes: z.array(knowledgeNodeSchema),
  actions: z.array(correctiveActionSchema),
});
export type Guide = z.output<typeof guideSchema>;

/** The guide for a code in any letter case. The same spelling comes first. */
export const findByFaultCode = <Item extends { faultCode: string }>(
  guides: readonly Item[],
  faultCode: string,
) =>
  guides.find((guide) => guide.faultCode === faultCode) ??
  guides.find((guide) => isSameFaultCode(guide.faultCode, faultCode));
