import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  answerIndexFor,
  markOutdatedTranslations,
  positionOf,
  publishGuide,
  translateGuide,
} from '../../src';
import { guideFileSchema } from '../../src/admin';
import { sampleDraft } from './sample';

/** Every place in a JSON value, as its parent and its key. */
const placesIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [value, key],
        ...placesIn(value[key]),
      ])
    : [];

const REMOVE = Symbol('remove');
const damage = fc.record({
  place: fc.nat(),
  value: fc.oneof(
    fc.constantFrom(REMOVE, null, true, false, 0, 45, 55, -1, 1e308),
    fc.constantFrom(
      '',
      'protect',
      'volts',
      'rod',
      'value',
      'safety',
      '__proto__',
      '\0',
    ),
    fc.constantFrom(
      [],
      {},
      { min: 45 },
      { de: { steps: [] } },
      { de: { question: 'Ja?' } },
    ),
    fc.jsonValue({ maxDepth: 2 }),
  ),
});

/** The end of every path. A loop would overflow the stack. */
function endsOf(guide, moves = []) {
  const { kind, node } = positionOf(guide, moves);
  if (kind !== 'step') return [kind];
  expect(node.answers).not.toEqual([]);
  if (node.kind === 'value') {
    for (const reading of [-1e9, 0, 45, 55, 1e9]) {
      expect(answerIndexFor(node, reading)).not.toBe(-1);
    }
  }
  return node.answers.flatMap((_, answerIndex) =>
    endsOf(guide, [...moves, { kind: 'answer', nodeId: node.id, answerIndex }]),
  );
}

test(
  'a damaged guide file is either refused clearly, or can be walked to its end',
  { timeout: 60_000 },
  () => {
    const counts = { taken: 0, refused: 0 };
    fc.assert(
      fc.property(
        fc.array(damage, { minLength: 1, maxLength: 3 }),
        (damages) => {
          const file = { format: 1, guides: [sampleDraft()] };
          for (const { place, value } of damages) {
            const places = placesIn(file);
            const [parent, key] = places[place % places.length] ?? [
              file,
              'guides',
            ];
            if (value === REMOVE) Reflect.deleteProperty(parent, key);
            else parent[key] = structuredClone(value);
          }
          const { data, error } = guideFileSchema.safeParse(
            JSON.parse(JSON.stringify(file)),
          );
          counts[data ? 'taken' : 'refused'] += 1;

          for (const { path, message } of error?.issues ?? []) {
            expect(path).not.toEqual([]);
            expect(message).not.toMatch(/\bnode\b|Infinity|NaN|\[object/i);
          }
          for (const draft of data?.guides ?? []) {
            const stored = markOutdatedTranslations(draft, sampleDraft());
            for (const end of endsOf(
              translateGuide(publishGuide(stored, 1), 'de'),
            )) {
              expect(['action', 'escalation']).toContain(end);
            }
          }
        },
      ),
      { seed: 17, numRuns: 4000 },
    );
    expect(Math.min(counts.taken, counts.refused)).toBeGreaterThan(100);
  },
);
