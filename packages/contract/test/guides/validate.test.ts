import { expect, test } from 'vitest';

import {
  GUIDE_LIMITS,
  guideDraftSchema,
  safetyStepsBefore,
  validateGuide,
  validGuideSchema,
} from '../../src';
import { action, node, sampleDraft } from './sample';

test('a sound guide has no mistake', () => {
  expect(validateGuide(sampleDraft())).toEqual([]);
});

const ranges = (guide) => guide.nodes[3].answers.map(({ range }) => range);

test.each([
  ['cycle', 'volts', (g) => (g.nodes[3].answers[2].nextId = 'runs')],
  ['cycle', 'volts', (g) => (g.nodes[3].answers[2].nextId = 'volts')],
  ['dead_end', 'isolate', (g) => (g.nodes[2].answers = [])],
  ['unreachable', 'spare', (g) => g.nodes.push({ ...g.nodes[1], id: 'spare' })],
  ['unreachable', 'rod', (g) => (g.nodes[2].answers[0].actionId = null)],
  ['range_gap', 'volts', (g) => (ranges(g)[0].max = 44)],
  ['range_gap', 'volts', (g) => (ranges(g)[0].min = 0)],
  ['range_gap', 'volts', (g) => (ranges(g)[2].max = 100)],
  ['range_gap', 'volts', (g) => (ranges(g)[1].maxIncluded = false)],
  ['range_overlap', 'volts', (g) => (ranges(g)[0].max = 46)],
  ['range_overlap', 'volts', (g) => (ranges(g)[0].maxIncluded = true)],
  ['range_overlap', 'volts', (g) => (ranges(g)[1].min = null)],
  ['empty_range', 'volts', (g) => (ranges(g)[1].min = 60)],
  ['unknown_id', 'runs', (g) => (g.nodes[1].answers[0].nextId = 'gone')],
  ['unknown_id', 'isolate', (g) => (g.nodes[2].answers[0].actionId = 'gone')],
  ['unknown_id', 'gone', (g) => (g.firstNodeId = 'gone')],
  ['repeated_id', 'isolate', (g) => g.nodes.push({ ...g.nodes[2] })],
  ['repeated_id', 'cable', (g) => g.actions.push({ ...g.actions[0] })],
  ['two_targets', 'runs', (g) => (g.nodes[1].answers[0].actionId = 'rod')],
  ['wrong_answers', 'runs', (g) => (g.nodes[1].kind = 'safety')],
  ['wrong_answers', 'runs', (g) => (g.nodes[1].kind = 'value')],
  ['wrong_answers', 'runs', (g) => (g.nodes[1].answers[1].label = 'Yes')],
  ['wrong_answers', 'volts', (g) => (g.nodes[3].unit = null)],
  [
    'incomplete_translation',
    'cable',
    (g) => (g.actions[0].translations = { de: { steps: ['Eins', 'Zwei'] } }),
  ],
])('%s is refused, naming "%s" (%#)', (code, name, spoil) => {
  const guide = sampleDraft();
  spoil(guide);
  expect(validateGuide(guide)).toContainEqual(
    expect.objectContaining({
      code,
      message: expect.stringContaining(`"${name}"`),
    }),
  );
  expect(validGuideSchema.safeParse(guide).success).toBe(false);
});

test.each([
  ['https://example.test/rods.png', true],
  ['/api/media/0b9f6a52-6a57-4c4e-9d0e-0d3a4c0e7f11', true],
  ['javascript:alert(1)', false],
  ['data:image/png;base64,AAAA', false],
  ['//example.test/rods.png', false],
  ['/api/me', false],
])('the media link %s is accepted: %s', (mediaUrl, accepted) => {
  const guide = sampleDraft();
  guide.nodes[0].mediaUrl = mediaUrl;
  expect(validGuideSchema.safeParse(guide).success).toBe(accepted);
});

const ladder = (length, rest = {}) => ({
  faultCode: 'LADDER',
  firstNodeId: 'n0',
  nodes: Array.from({ length }, (_, index) =>
    node(
      `n${index}`,
      ['Yes', 'No'].map((label) =>
        index + 1 < length
          ? { label, nextId: `n${index + 1}` }
          : { label, actionId: 'end' },
      ),
      rest,
    ),
  ),
  actions: [action('end')],
});

test('a guide with 2^150 paths is checked without walking each', () => {
  const guide = guideDraftSchema.parse(ladder(GUIDE_LIMITS.nodes));
  expect(validateGuide(guide)).toEqual([]);
  expect(safetyStepsBefore(guide, 'end')).toEqual([]);
});

test('too many nodes, or too much text, are refused', () => {
  const refusals = (guide) =>
    validGuideSchema.safeParse(guide).error.issues.map((each) => each.message);
  expect(refusals(ladder(20_000))).toEqual([expect.stringContaining('150')]);

  const detail = 'x'.repeat(1000);
  expect(
    refusals(ladder(150, { detail, translations: { de: { detail } } })),
  ).toEqual([expect.stringContaining('250000')]);
});
