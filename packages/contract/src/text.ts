type Part = string | false | null | undefined;

/** Joins the parts that are present. */
export const joinParts = (separator: string, ...parts: Part[]) =>
  parts.filter(Boolean).join(separator);

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts: Part[]) => joinParts(' · ', ...parts);

/** The first `max` characters, and an ellipsis if there were more. */
export function clipText(text: string, max: number) {
  const characters = [...text];
  return characters.length > max
    ? `${characters.slice(0, max).join('')}…`
    : text;
}
