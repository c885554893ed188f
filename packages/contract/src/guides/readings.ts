import type { NodeDraft, ReadingRange } from './guide';

const READING = /^[+-]?(\d{1,9}([.,]\d{0,6})?|[.,]\d{1,6})$/;

const LIKE_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

const plainOf = (typed: string) => typed.trim().replace(/^[−–]/, '-');

/**
 * Whether it could mean a thousand times as much: `1,200` where a comma groups
 * thousands, and `1.200` where a point does.
 */
export function isAmbiguousReading(typed: string, language: string) {
  const sign = LIKE_THOUSANDS.exec(plainOf(typed))?.[1];
  return !!sign && !(0.5).toLocaleString(language).includes(sign);
}

/**
 * A measured value as typed, with a decimal point or comma. It is null for
 * anything else, and for an ambiguous number.
 */
export function parseReading(typed: string, language: string): number | null {
  const plain = plainOf(typed);
  if (!READING.test(plain) || isAmbiguousReading(plain, language)) return null;
  // Adding 0 turns -0 into 0.
  return Number(plain.replace(',', '.')) + 0;
}

/** Where a reading lies, seen from a range. */
export function placeInRange(
  reading: number,
  { min, max, minIncluded, maxIncluded }: ReadingRange,
): 'below' | 'within' | 'above' {
  if (min !== null && (minIncluded ? reading < min : reading <= min)) {
    return 'below';
  }
  if (max !== null && (maxIncluded ? reading > max : reading >= max)) {
    return 'above';
  }
  return 'within';
}

/** The index of the one answer of a valid value node that a reading chooses. */
export const answerIndexFor = (node: NodeDraft, reading: number) =>
  node.answers.findIndex(
    ({ range }) => range && placeInRange(reading, range) === 'within',
  );

export const expectedRangeOf = (node: NodeDraft) =>
  node.answers.find(({ expected }) => expected)?.range ?? null;

export interface RangeFault {
  code: 'empty_range' | 'range_gap' | 'range_overlap';
  text: string;
}

/** The first reason why the ranges do not give every number one branch. */
export function findRangeFault(ranges: ReadingRange[]): RangeFault | null {
  const spans = ranges
    .map((range) => ({
      ...range,
      min: range.min ?? -Infinity,
      max: range.max ?? Infinity,
    }))
    .sort((a, b) => a.min - b.min || +b.minIncluded - +a.minIncluded);

  const empty = spans.find(({ min, max, minIncluded, maxIncluded }) =>
    minIncluded && maxIncluded ? min > max : min >= max,
  );
  if (empty) {
    const text = `has a range from ${empty.min} to ${empty.max} that holds no reading`;
    return { code: 'empty_range', text };
  }

  let previous: (typeof spans)[number] | undefined;
  for (const span of spans) {
    const { min } = span;
    if (!previous) {
      if (min !== -Infinity) return gap(`below ${min}`);
    } else if (min > previous.max) {
      return gap(`between ${previous.max} and ${min}`);
    } else if (min < previous.max) {
      const end = [Math.min(previous.max, span.max), min].find(Number.isFinite);
      return overlap(end === undefined ? 'of any size' : `near ${end}`);
    } else if (span.minIncluded === previous.maxIncluded) {
      return (span.minIncluded ? overlap : gap)(`of exactly ${min}`);
    }
    previous = span;
  }
  return previous && previous.max !== Infinity
    ? gap(`above ${previous.max}`)
    : null;
}

const gap = (where: string): RangeFault => ({
  code: 'range_gap',
  text: `has no branch for a reading ${where}`,
});

const overlap = (where: string): RangeFault => ({
  code: 'range_overlap',
  text: `has two branches for a reading ${where}`,
});
