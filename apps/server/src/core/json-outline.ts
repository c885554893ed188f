export const MAX_NESTING = 32;

/**
 * Measures JSON text without parsing it, which for a flood of brackets takes
 * far more time and memory. It stops counting just past `maxValues`.
 *
 * `shallow` is the text with null for each part that is nested too deep.
 */
export function outlineJson(text: string, maxValues = Infinity) {
  let [values, depth, isTooDeep] = [1, 0, false];
  let [shallow, copiedTo] = ['', 0];

  for (let at = 0; at < text.length && values <= maxValues; at++) {
    switch (text[at]) {
      case '"':
        for (at++; at < text.length && text[at] !== '"'; at++) {
          if (text[at] === '\\') at++;
        }
        break;
      case ',':
        values++;
        break;
      case '[':
      case '{':
        values++;
        if (++depth !== MAX_NESTING + 1) break;
        isTooDeep = true;
        shallow += `${text.slice(copiedTo, at)}null`;
        copiedTo = text.length;
        break;
      case ']':
      case '}':
        if (depth-- === MAX_NESTING + 1) copiedTo = at + 1;
    }
  }
  return { values, isTooDeep, shallow: shallow + text.slice(copiedTo) };
}
