import { alarmsApi, logbookApi } from '@fault-tracker/contract';

export async function listAll(client, endpoint, { query, params } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(endpoint, {
      params,
      query: { ...query, cursor, limit: 500 },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const entriesOn = (railway) => listAll(railway.manager, logbookApi.list);

export const textsOn = async (railway) =>
  (await entriesOn(railway)).map(({ text }) => text).sort();

export const alarmOn = (railway, { id }) =>
  railway.manager.call(alarmsApi.get, { params: { id } });

/** The kinds of what people did to an alarm, in the order of arrival. */
export const actionsOn = async (railway, alarm) =>
  (await alarmOn(railway, alarm)).events
    .filter(({ actorId }) => actorId)
    .map(({ kind }) => kind);
