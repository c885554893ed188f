import {
  advanceFix,
  answerIndexFor,
  guidesApi,
  positionOf,
  publishGuide,
} from '@fault-tracker/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { seedDemoGuides } from '../../src/demo/guides';
import { demoGuides } from '../../src/demo/guides/catalogue';
import { HAND_BACK } from '../../src/demo/guides/common-steps';
import { newOrganisation } from '../support';

const guides = demoGuides('https://example.test/rods.png').map((draft) =>
  publishGuide(draft, 1),
);

/** The end of every path. A loop would overflow the stack. */
function endsOf(guide, moves = []) {
  const position = positionOf(guide, moves);
  if (position.kind !== 'step') return [position];
  const nodeId = position.node.id;
  return position.node.answers.flatMap((_, answerIndex) =>
    endsOf(
      guide,
      advanceFix(guide, moves, { kind: 'answer', nodeId, answerIndex }),
    ),
  );
}

describe.each(guides)('the example guide $faultCode', (guide) => {
  test('ends every path in one of its actions or an escalation', () => {
    const ends = new Set(
      endsOf(guide).map(({ kind, action }) => action?.id ?? kind),
    );
    ends.delete('escalation');
    expect(ends).toEqual(new Set(guide.actions.map(({ id }) => id)));
  });

  test('comes to an end whatever is answered or measured', () => {
    const limits = guide.nodes.flatMap(({ answers }) =>
      answers.flatMap(({ range }) => range?.min ?? []),
    );
    const tap = fc.record({
      pick: fc.nat(),
      reading: fc.oneof(
        fc.constantFrom(0, ...limits),
        fc.double({ min: -200, max: 200, noNaN: true }),
      ),
    });
    const { length } = guide.nodes;
    fc.assert(
      fc.property(
        fc.array(tap, { minLength: length, maxLength: length }),
        (taps) => {
          let moves = [];
          for (const { pick, reading } of taps) {
            const { node } = positionOf(guide, moves);
            if (!node) break;
            const answerIndex =
              node.kind === 'value'
                ? answerIndexFor(node, reading)
                : pick % node.answers.length;
            moves = advanceFix(guide, moves, {
              kind: 'answer',
              nodeId: node.id,
              answerIndex,
            });
          }
          expect(['action', 'escalation']).toContain(
            positionOf(guide, moves).kind,
          );
        },
      ),
      { seed: 4, numRuns: 200 },
    );
  });

  test('is marked, begins with protection and ends with the hand-back', () => {
    expect(guide.example).toBe(true);
    expect(positionOf(guide, []).node).toMatchObject({
      id: 'protection',
      kind: 'safety',
    });
    expect(new Set(guide.actions.map(({ steps }) => steps.at(-1)))).toEqual(
      new Set([HAND_BACK[0]]),
    );
  });
});

test('the demo gets its guides, with a picture that can be fetched', async () => {
  const { maintainer, scope, server } = await newOrganisation();
  await scope.write((tx) => seedDemoGuides(tx, server.runtime.services.config));
  const read = (faultCode) =>
    maintainer.call(guidesApi.get, { params: { faultCode } });

  expect((await read('SIG-LAMP')).nodes).toHaveLength(3);
  const { mediaUrl } = (await read('PTS-NO-DET')).nodes.find(
    (node) => node.mediaUrl,
  );
  const picture = await maintainer.request(mediaUrl);
  expect(picture.headers.get('content-type')).toBe('image/png');
});
