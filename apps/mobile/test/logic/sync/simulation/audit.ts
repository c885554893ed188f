import { isDeepStrictEqual } from 'node:util';

import { alarmsApi, assetsApi, isCurrent } from '@fault-tracker/contract';
import { expect } from 'vitest';

import { entriesOn, listAll } from '../support/server';

const EVENT_OF_COMMAND = {
  report: 'raised',
  start: 'started',
  assign: 'assigned',
  take: 'taken',
  release: 'released',
  hold: 'held',
  close: 'closed',
  contact_support: 'support_contacted',
};

const byId = (records) =>
  Object.fromEntries(records.map((one) => [one.id, one]));
const timesIn = (texts, mark) => texts.join().split(mark).length - 1;

async function readServer(railway) {
  const { manager } = railway;
  const alarms = await listAll(manager, alarmsApi.list);
  const history = [];
  for (const { id, events } of alarms) {
    // A long history leaves the record, and has to be asked for.
    const all =
      events.length < 15
        ? events
        : await listAll(manager, alarmsApi.events, { params: { id } });
    history.push(...all.map((event) => ({ ...event, alarmId: id })));
  }
  const assets = await listAll(manager, assetsApi.list);
  return { alarms, history, assets, entries: await entriesOn(railway) };
}

/**
 * The server's records, with every phone synced to them and then cut off. Jobs
 * still add to an alarm's history after the last write, so the reads before and
 * after the syncs must agree.
 */
export async function quietServer(railway, phones, tally) {
  for (;;) {
    const before = await readServer(railway);
    for (const phone of phones) await phone.settle();
    for (const phone of phones) phone.goOffline();
    const alarms = await listAll(railway.manager, alarmsApi.list);
    if (isDeepStrictEqual(alarms, before.alarms)) return before;
    tally('lateChange');
    for (const phone of phones) phone.goOnline();
  }
}

/** Judged by the server's records alone, not by what the phones were told. */
export function expectEachOnceOrRefused({ phones, ledger }, server) {
  const refused = byId(phones.flatMap((phone) => phone.refused));
  const standing = ledger.filter(
    ({ id, isSavedAsEntry }) => !refused[id] && !isSavedAsEntry,
  );
  const done = (kind, alarmId, userId) => `${kind} ${alarmId} ${userId}`;
  const history = server.history
    .filter(({ actorId }) => actorId)
    .map((event) => done(event.kind, event.alarmId, event.actorId));

  const counted = Object.values(EVENT_OF_COMMAND);
  const expected = standing.flatMap(({ id, command, phone }) => {
    const kind = EVENT_OF_COMMAND[command.kind];
    return kind ? done(kind, command.alarmId ?? id, phone.view.user.id) : [];
  });
  expect(
    history.filter((one) => counted.includes(one.split(' ')[0])).sort(),
  ).toEqual(expected.sort());
  // What was typed into a command that stands is in exactly one event.
  const typed = server.history.map(({ note, reason }) => note ?? reason);
  for (const { command, mark } of standing) {
    if (command.note ?? command.reason)
      expect(timesIn(typed, mark), mark).toBe(1);
  }
  const logged = server.history.flatMap(({ entryId }) => entryId ?? []);
  expect(new Set(logged).size).toBe(logged.length);

  const entries = byId(server.entries);
  const texts = server.entries.map(({ text }) => text);
  const refusedTexts = Object.values(refused).map(
    ({ command }) => command.text,
  );
  const deletions = ledger.filter(
    ({ command }) => command.kind === 'delete_entry',
  );

  ledger.forEach((write) => {
    const { id, mark, command, phone, isSavedAsEntry } = write;
    const label = `${mark} ${command.kind}`;
    const entryId = command.entry?.id ?? id;
    if (command.kind === 'acknowledge' && !refused[id]) {
      expect(history, label).toContain(
        done('acknowledged', command.alarmId, phone.view.user.id),
      );
    } else if (isSavedAsEntry || refused[id]?.refusal.keptAsEntry) {
      const copies = timesIn(texts, mark);
      const wasDeleted = deletions.some((one) =>
        one.command.entry.text.includes(mark),
      );
      expect(copies === 1 || (copies === 0 && wasDeleted), label).toBe(true);
    } else if (command.kind === 'delete_entry' && entries[entryId]) {
      // It may have merged into an earlier write, and been refused as that.
      const isRefused = phone.refused.some(
        (one) =>
          one.command.kind === 'delete_entry' &&
          one.command.entry.id === entryId,
      );
      expect(isRefused, label).toBe(true);
    } else if ('text' in command) {
      // Each edit appends its mark, so a lost or repeated one shows in the text.
      const copies = timesIn(texts, mark);
      const wasDeleted = deletions.some(
        (one) =>
          one.command.entry.id === entryId &&
          one.command.entry.text.includes(mark),
      );
      const isAccounted = wasDeleted || timesIn(refusedTexts, mark) > 0;
      expect(copies === 1 || (copies === 0 && isAccounted), label).toBe(true);
    }
  });
  return Object.keys(refused).length;
}

export function expectEqualToServer(phone, server) {
  const { alarms, assets, logbook, user } = phone.view;
  expect(byId(alarms.all())).toEqual(byId(server.alarms));
  for (const asset of server.assets)
    expect(assets.get(asset.id)).toEqual(asset);

  const current = byId(server.alarms.filter(isCurrent));
  const held = byId(logbook.all());
  const expected = server.entries.filter(
    ({ id, authorId, alarmId }) =>
      authorId === user.id || current[alarmId] || held[id],
  );
  expect(held).toEqual(byId(expected));
}
