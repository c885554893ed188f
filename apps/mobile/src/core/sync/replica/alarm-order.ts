import type { Alarm } from '@fault-tracker/contract';

// Times are ISO 8601 in UTC, which sorts as text, and much faster than parsed.
export const newestFirst = (a: Alarm, b: Alarm) =>
  Number(a.raisedAt < b.raisedAt) - Number(a.raisedAt > b.raisedAt);
