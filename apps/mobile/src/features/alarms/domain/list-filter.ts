import {
  type Alarm,
  alarmFilterSchema,
  type AlarmFilter,
  type Asset,
  assetStatusSchema,
  searchWordsOf,
} from '@fault-tracker/contract';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { type FindAsset, isFoundBy } from './alarm-search';
import { stillFailingFaults } from './still-failing';

/** A value that makes no sense is dropped: these come from links. */
const lenient = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined);

const { severity, assetType, assetId, areaId, search } =
  alarmFilterSchema.shape;
const day = z.iso.date().refine((value) => value > '1971' && value < '9999');

/** Whose current alarms are listed. */
export const SCOPES = ['mine', 'untaken', 'all'] as const;
export type Scope = (typeof SCOPES)[number];

const paramsSchema = z.object({
  view: lenient(z.enum(['current', 'historic'])),
  scope: lenient(z.enum(SCOPES)),
  severity: lenient(severity),
  assetType: lenient(assetType),
  assetId: lenient(assetId),
  areaId: lenient(areaId),
  search: lenient(search),
  assetStatus: lenient(assetStatusSchema),
  stillFailing: lenient(z.literal('true')),
  from: lenient(day),
  to: lenient(day),
});

/** What the Alarms tab shows, as its route's parameters hold it. */
export type ListFilter = z.infer<typeof paramsSchema>;

/** Every parameter but the view and the scope, unset. */
export const NO_FILTER: ListFilter = Object.fromEntries(
  Object.keys(paramsSchema.omit({ view: true, scope: true }).shape).map(
    (key) => [key, undefined],
  ),
);

/** Keeps only what applies to the view: dates are for history, status is not. */
export function parseListFilter(params: object): ListFilter {
  const { assetStatus, stillFailing, from, to, ...filter } =
    paramsSchema.parse(params);
  return filter.view === 'historic'
    ? { ...filter, stillFailing, from, to }
    : { ...filter, assetStatus };
}

export const isNarrowed = ({ view, scope, ...filter }: ListFilter) =>
  Object.values(filter).some(Boolean);

/** The filter for the server's history. Days are the phone's, and whole. */
export function toHistoryFilter({
  view,
  scope,
  assetStatus,
  stillFailing,
  from,
  to,
  ...filter
}: ListFilter): AlarmFilter {
  return {
    ...filter,
    state: 'historic',
    from: from && parseISO(from).toISOString(),
    to: to && endOfDay(parseISO(to)).toISOString(),
  };
}

export function filterAlarms(
  alarms: readonly Alarm[],
  filter: ListFilter,
  findAsset: FindAsset,
): Alarm[] {
  const { from, to } = toHistoryFilter(filter);
  const words = searchWordsOf(filter.search ?? '');
  const needsAsset = [filter.assetType, filter.assetStatus, filter.areaId].some(
    Boolean,
  );
  const candidates = filter.stillFailing
    ? stillFailingFaults(alarms, findAsset)
    : alarms;
  return candidates.filter((alarm) => {
    const asset = needsAsset ? findAsset(alarm.assetId) : undefined;
    return (
      allows(filter.severity, alarm.severity) &&
      allows(filter.assetId, alarm.assetId) &&
      allows(filter.assetType, asset?.type) &&
      allows(filter.assetStatus, asset?.status) &&
      (!from || Date.parse(alarm.raisedAt) >= Date.parse(from)) &&
      (!to || Date.parse(alarm.raisedAt) <= Date.parse(to)) &&
      (!filter.areaId || liesIn(filter.areaId, asset, findAsset)) &&
      (words.length === 0 || isFoundBy(words, alarm, findAsset))
    );
  });
}

const allows = <Value>(wanted: Value | undefined, actual: Value) =>
  wanted === undefined || wanted === actual;

function liesIn(
  areaId: string,
  node: Asset | undefined,
  findAsset: FindAsset,
): boolean {
  if (node?.id === areaId) return true;
  return (
    !!node?.parentId && liesIn(areaId, findAsset(node.parentId), findAsset)
  );
}
