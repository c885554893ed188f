import { publishGuide, validGuideSchema } from '@fault-tracker/contract';

const action = (id, title, successRate) => ({
  id,
  title,
  successRate,
  steps: [`${title}, then test.`],
  resolutionCode: 'ADJUSTED',
});

/** For the fault of `anAlarm`. Only the rod lies behind the isolation. */
export const aGuide = (version = 1, question = 'Does the motor run?') =>
  publishGuide(
    validGuideSchema.parse({
      faultCode: 'PTS-NO-DET',
      firstNodeId: 'protection',
      nodes: [
        {
          id: 'protection',
          kind: 'safety',
          question: 'Is protection in place?',
          answers: [{ label: 'Yes', nextId: 'motor' }],
        },
        {
          id: 'motor',
          question,
          mediaUrl: 'https://example.test/motor.mp4',
          mediaKind: 'video',
          answers: [
            { label: 'Yes', nextId: 'isolated' },
            { label: 'No', nextId: 'voltage' },
          ],
        },
        {
          id: 'isolated',
          kind: 'safety',
          question: 'Is the machine isolated?',
          answers: [{ label: 'Yes', actionId: 'rod' }],
        },
        {
          id: 'voltage',
          kind: 'value',
          question: 'Measure the feed',
          unit: 'V',
          answers: [
            { label: 'Low', range: { max: 45 }, actionId: 'cable' },
            { label: 'Normal', range: { min: 45 }, expected: true },
          ],
        },
      ],
      actions: [
        action('cable', 'Repair the cable', 0.5),
        action('rod', 'Adjust the rod', 0.8),
      ],
    }),
    version,
  );
