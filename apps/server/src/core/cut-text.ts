const segmenter = new Intl.Segmenter();

/**
 * At most `max` UTF-16 units, ending in an ellipsis if anything was left out.
 * An accented letter or an emoji is never split.
 */
export function cutText(text: string, max: number): string {
  if (text.length <= max) return text;
  if (max < 1) return '';
  const firstLeftOut = segmenter.segment(text).containing(max - 1);
  return `${text.slice(0, firstLeftOut?.index)}…`;
}
