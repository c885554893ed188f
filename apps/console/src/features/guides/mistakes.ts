import {
  type GuideDraft,
  joinParts,
  validGuideSchema,
} from '@fault-tracker/contract';

import { languageName } from '../../core/format';
import { BASE_LANGUAGE } from './editing';

/** A step or an action of the guide being edited. */
export interface Part {
  list: 'nodes' | 'actions';
  index: number;
}

export interface Mistake {
  /** Such as `nodes.2.question`. */
  path: string;
  /** To show beside the field. */
  message: string;
  /** To show by itself: it names the place. */
  sentence: string;
  part?: Part;
  language: string;
}

const FIELD_NAMES: Record<string, string> = {
  faultCode: 'fault code',
  firstNodeId: 'first step',
  mediaUrl: 'picture or video',
  successRate: 'success rate',
  label: 'answer',
  steps: 'instructions',
  nodes: 'steps',
};

/** What the contract's validator finds, placed for the editor. */
export function mistakesIn(guide: GuideDraft): Mistake[] {
  const issues = validGuideSchema.safeParse(guide).error?.issues ?? [];
  return issues.map(({ path, message }) => {
    const [list, index] = path;
    const part: Part | undefined =
      (list === 'nodes' || list === 'actions') && typeof index === 'number'
        ? { list, index }
        : undefined;
    const translated = path.includes('translations');
    const language = translated
      ? String(path[path.indexOf('translations') + 1])
      : BASE_LANGUAGE;
    const field = path
      .slice(part ? 2 : 0)
      .findLast((key) => typeof key === 'string');
    const place = joinParts(
      ', ',
      part && guide[part.list][part.index]?.id,
      field && (FIELD_NAMES[field] ?? field),
      translated && languageName(language),
    );
    const sentence = field ? `${place}: ${message}` : message;
    return { path: path.join('.'), message, sentence, part, language };
  });
}

/** Looks up the message for a field, by its path below some part. */
export type ErrorAt = (path: string) => string | undefined;

export const errorsOf =
  (mistakes: Mistake[]): ErrorAt =>
  (field) =>
    mistakes.find(({ path }) => `${path}.`.startsWith(`${field}.`))?.message;

export const below =
  (errorAt: ErrorAt, prefix: string): ErrorAt =>
  (path) =>
    errorAt(`${prefix}.${path}`);
