import { guideDraftSchema, publishGuide } from '../../src';

export const node = (id, answers, rest = {}) => ({
  id,
  question: `${id}?`,
  answers,
  ...rest,
});

export const action = (id, successRate = 0.5) => ({
  id,
  title: id,
  steps: ['Do it'],
  successRate,
});

/** Two branches, each of which has a safety step that the other lacks. */
export const sampleDraft = () =>
  guideDraftSchema.parse({
    faultCode: 'TEST',
    firstNodeId: 'protect',
    nodes: [
      node('protect', [{ label: 'Yes', nextId: 'runs' }], { kind: 'safety' }),
      node('runs', [
        { label: 'Yes', nextId: 'isolate' },
        { label: 'No', nextId: 'volts' },
      ]),
      node('isolate', [{ label: 'Yes', actionId: 'rod' }], { kind: 'safety' }),
      node(
        'volts',
        [
          { label: 'Low', range: { max: 45 }, actionId: 'cable' },
          {
            label: 'Normal',
            range: { min: 45, max: 55, maxIncluded: true },
            expected: true,
            actionId: 'motor',
          },
          { label: 'High', range: { min: 55, minIncluded: false } },
        ],
        { kind: 'value', unit: 'V' },
      ),
    ],
    actions: [action('cable', 0.3), action('rod', 0.6), action('motor', 0.9)],
  });

export const sampleGuide = () => publishGuide(sampleDraft(), 1);
