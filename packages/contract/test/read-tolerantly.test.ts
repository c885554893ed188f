import { expect, test } from 'vitest';
import * as z from 'zod';

import {
  alarmSchema,
  assetSchema,
  colleagueSchema,
  messageSchema,
  orgConfigSchema,
  readTolerantly,
  userSchema,
} from '../src';

const neverLeftOut = [
  alarmSchema,
  assetSchema,
  colleagueSchema,
  messageSchema,
  orgConfigSchema,
  userSchema,
];
const enumFields = neverLeftOut
  .flatMap(({ shape }) => Object.entries(shape))
  .filter(([, schema]) => schema instanceof z.ZodEnum);

test.each(enumFields)('an unknown %s has a stand-in', (field, schema) => {
  const { data } = readTolerantly(z.object({ [field]: schema }), {
    [field]: 'from the future',
  });
  expect(schema.options).toContain(data[field]);
});

test('a message in one more language is read', () => {
  const text = { title: 'Feed silent', body: 'Since 14:02' };
  const texts = { en: text, de: text, fr: text };
  const read = readTolerantly(messageSchema.shape.texts, {
    ...texts,
    it: text,
  });
  expect(read.data).toEqual(texts);
});

test('a damaged record is not mistaken for a newer one', () => {
  const list = z.array(z.object({ id: z.string() }));
  expect(readTolerantly(list, [{ id: 'a' }, { id: 1 }]).success).toBe(false);
  expect(readTolerantly(list, '<html>').success).toBe(false);
});
