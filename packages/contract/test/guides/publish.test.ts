import { expect, test } from 'vitest';

import { publishGuide, successRateOf, translateGuide } from '../../src';
import { sampleDraft } from './sample';

test("a rate starts at the administrator's figure and follows outcomes", () => {
  expect(successRateOf(0.8, { count: 0, fixed: 0 })).toBe(0.8);
  expect(successRateOf(0.8, { count: 5, fixed: 0 })).toBe(0.4);
  expect(successRateOf(0.8, { count: 995, fixed: 96 })).toBe(0.1);
});

test('a text falls back from the region to the language to English', () => {
  const draft = sampleDraft();
  draft.nodes[0].detail = 'English detail';
  draft.nodes[0].translations = {
    de: { question: 'Gesichert?', summary: 'Sicherung' },
    'de-CH': { summary: 'Absicherung' },
  };
  draft.nodes[0].answers[0].translations = { de: { label: 'Ja' } };

  expect(
    translateGuide(publishGuide(draft, 1), 'de-CH').nodes[0],
  ).toMatchObject({
    summary: 'Absicherung',
    question: 'Gesichert?',
    detail: 'English detail',
    answers: [{ label: 'Ja' }],
  });
});
