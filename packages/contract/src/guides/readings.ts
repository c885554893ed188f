import type { NodeDraft, ReadingRange } from './guide';

const READING = /^[+-]?(\d{1,9}([.,]\d{0,6})?|[.,]\d{1,6})$/;

/**
 * A measured value as typed, with a decimal point or comma; null for anything
 * else. Neither sign groups thousands, so `1,200` is 1.2.
 */
export function parseReading(typed: string): number | null {
  const plain = typed.trim().replace(/^[−–]/, '-');
  // Adding 0 turns -0 into 0.
  return READING.test(plain) ? Number(plain.replace(',', '.')) + 0 : null;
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
