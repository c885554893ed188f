import * as z from 'zod';

/** Text that PostgreSQL can store: no NUL and no half of a surrogate pair. */
export const text = (min: number, max: number) =>
  z
    .string()
    .trim()
    .min(min)
    // No pattern that is added later has to search a text of any length.
    .max(max, { abort: true })
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      'Contains a character that cannot be stored',
    );

/** Ids are compared as text, so every UUID is taken in lower case. */
export const uuidSchema = z.uuid().toLowerCase();
export const assetIdSchema = text(1, 100);
export const faultCodeSchema = text(1, 64);

/** Fault codes are compared without regard to letter case, by this key. */
export const faultKey = (faultCode: string) => faultCode.toUpperCase();
export const isSameFaultCode = (a: string, b: string) =>
  a === b || faultKey(a) === faultKey(b);

// A query string turns the plus of an offset into a space, unless it is escaped.
const WRITTEN_TIME =
  /^(.{10})[T ](\d\d:\d\d)(:\d\d(?:[.,]\d+)?)? ?(?:Z|([+ -]\d\d):?(\d\d)?)$/;

/** Other ways to write a time with an offset, in the one that `Date` knows. */
const inUsualForm = (time: string) =>
  time.replace(
    WRITTEN_TIME,
    (_, day, clock, seconds = ':00', hours, minutes = '00') => {
      const offset = hours ? `${hours.replace(' ', '+')}:${minutes}` : 'Z';
      return `${day}T${clock}${seconds.replace(',', '.')}${offset}`;
    },
  );

export const timestampSchema = z
  .string()
  .overwrite(inUsualForm)
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'Not a time with an offset, such as 2027-01-31T09:30:00+01:00',
    }),
  )
  .refine((value) => {
    const year = new Date(value).getUTCFullYear();
    return year >= 1970 && year <= 9999;
  }, 'The year must be between 1970 and 9999');

/** A BCP 47 tag such as `de` or `fr-CH`. */
export const languageSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$/, 'Not a language tag such as "en"');

export const APP_LANGUAGES = ['en', 'de', 'fr'] as const;
export type AppLanguage = (typeof APP_LANGUAGES)[number];

/** `de` for `de-CH`. */
export const primaryLanguageOf = (tag: string) => tag.split('-')[0] ?? tag;

/** The app's language for a tag; English where it has no such translation. */
export function appLanguageOf(tag: string): AppLanguage {
  const primary = primaryLanguageOf(tag);
  return APP_LANGUAGES.find((language) => language === primary) ?? 'en';
}

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema])).min(2),
});
export type LineString = z.infer<typeof lineStringSchema>;

export const MAX_PAGE_SIZE = 500;

export const pageQuerySchema = z.object({
  cursor: text(1, 2000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** When a queued write was made and when it was sent, by the phone's clock. */
export const queuedWriteSchema = z.object({
  occurredAt: timestampSchema.optional(),
  sentAt: timestampSchema.optional(),
});
export type QueuedWriteTimes = z.infer<typeof queuedWriteSchema>;

export const uuidParamsSchema = z.object({ id: uuidSchema });
export const doneSchema = z.object({ ok: z.literal(true) });

export const MAX_PATH_LINES = 200;

/** The lines of a guided fix, written out so that they outlive the guide. */
export const guidedPathSchema = z.array(text(1, 1000)).max(MAX_PATH_LINES);
