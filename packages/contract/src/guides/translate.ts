import { mapValues } from 'es-toolkit/object';

import { primaryLanguageOf } from '../common';
import type { Guide, GuideDraft } from './guide';

type Text = string | string[] | null | undefined;
type Translation = { outdated?: boolean | undefined };

/** A step, an answer or an action. */
export interface TranslatedPart {
  translations: Record<string, Translation>;
}

export const partsOf = ({ nodes, actions }: GuideDraft): TranslatedPart[] => [
  ...nodes,
  ...nodes.flatMap(({ answers }) => answers),
  ...actions,
];

function mapParts<Whole extends GuideDraft>(
  guide: Whole,
  change: <Part extends TranslatedPart>(part: Part) => Part,
): Whole {
  return {
    ...guide,
    nodes: guide.nodes.map((node) => ({
      ...change(node),
      answers: node.answers.map(change),
    })),
    actions: guide.actions.map(change),
  };
}

/** The guide in a language: `de-CH` falls back to `de`, and that to English. */
export function translateGuide(guide: Guide, language: string): Guide {
  const primary = primaryLanguageOf(language);
  const usable = ({ outdated, ...texts }: Translation = {}) =>
    outdated ? {} : texts;
  return mapParts(guide, (part) => ({
    ...part,
    ...usable(part.translations[primary]),
    ...usable(part.translations[language]),
  }));
}

/** Each translated sentence of a part, with the English that it stands for. */
function sentencesOf(part: TranslatedPart, language: string) {
  const { outdated, ...texts } = part.translations[language] ?? {};
  return Object.entries<Text>(texts).flatMap(([name, text]) => {
    const english = [part[name as keyof TranslatedPart]].flat();
    return [text].flat().map((sentence, index) => ({
      translated: JSON.stringify([language, sentence]),
      pair: JSON.stringify([language, sentence, english[index]]),
      outdated,
    }));
  });
}

/**
 * The guide as it is stored in place of `earlier`. A translation is outdated if
 * it keeps a sentence that was not confirmed for the English now beside it.
 * Where the writer has set `outdated` either way, that decides.
 */
export function markOutdatedTranslations(
  guide: GuideDraft,
  earlier: GuideDraft | null | undefined,
): GuideDraft {
  const before = (earlier ? partsOf(earlier) : []).flatMap((part) =>
    Object.keys(part.translations).flatMap((language) =>
      sentencesOf(part, language),
    ),
  );
  const known = new Set(before.map(({ translated }) => translated));
  const confirmed = new Set(
    before.filter(({ outdated }) => !outdated).map(({ pair }) => pair),
  );

  return mapParts(guide, (part) => ({
    ...part,
    translations: mapValues(
      part.translations,
      ({ outdated, ...texts }, language) => {
        const isOutdated =
          outdated ??
          sentencesOf(part, language).some(
            ({ translated, pair }) =>
              known.has(translated) && !confirmed.has(pair),
          );
        return isOutdated ? { ...texts, outdated: true } : texts;
      },
    ),
  }));
}
