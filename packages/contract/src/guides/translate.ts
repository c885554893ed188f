import type { Guide } from './guide';

/** The guide in a language: `de-CH` falls back to `de`, and that to English. */
export function translateGuide(guide: Guide, language: string): Guide {
  const primary = language.split('-')[0] ?? language;
  const translate = <Part extends { translations: Record<string, object> }>(
    part: Part,
  ): Part => ({
    ...part,
    ...part.translations[primary],
    ...part.translations[language],
  });

  return {
    ...guide,
    nodes: guide.nodes.map((node) => ({
      ...translate(node),
      answers: node.answers.map(translate),
    })),
    actions: guide.actions.map(translate),
  };
}
