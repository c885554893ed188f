import { mapValues } from 'es-toolkit';

import { BASE_LANGUAGE } from './editing';
import type { ErrorAt } from './mistakes';

/** What the forms of a step, an answer and an action have in common. */
export interface PartFormProps<Part> {
  language: string;
  errorAt: ErrorAt;
  onChange: (fields: Partial<Part>) => void;
  onRemove: () => void;
}

type Text = string | string[] | null | undefined;

const shown = (text: Text) =>
  Array.isArray(text) ? text.join('\n') : (text ?? '');

/**
 * Input properties for a text in the chosen language. A translation has the
 * English text above it; a list is edited as one entry on each line. A change
 * of the English makes the part's translations outdated.
 */
export function textField<
  Name extends string,
  Part extends Record<Name, Text> & {
    translations: Record<string, Partial<Record<Name, Text>>>;
  },
>(
  part: Part,
  name: Name,
  { language, errorAt, onChange }: PartFormProps<Part>,
  hint?: string,
) {
  const original: Text = part[name];
  const texts = part.translations[language];
  const translating = language !== BASE_LANGUAGE;
  return {
    value: shown(translating ? texts?.[name] : original),
    description: translating ? shown(original) : hint,
    descriptionProps: { style: { whiteSpace: 'pre-line' } },
    error: errorAt(translating ? `translations.${language}.${name}` : name),
    onChange({ target: { value } }: { target: { value: string } }) {
      const field = {
        [name]: Array.isArray(original) ? value.split('\n') : value,
      };
      const translations = translating
        ? { ...part.translations, [language]: { ...texts, ...field } }
        : mapValues(part.translations, (each) => ({ ...each, outdated: true }));
      onChange({ ...(!translating && field), translations } as Partial<Part>);
    },
  };
}
