import { pick } from 'es-toolkit';

import { seededRandom } from '../../../src/demo/random';
import { auditor } from './auditor';
import { DAY, equipment, MINUTE } from './equipment';

/** In minutes. Most events arrive at once. */
const DELAYS = [...Array(20).fill(0), 1, 1, 2, 5, 9, 12, 30];
const CALL_MS = 500;
const SERVER_CLOCK_ERRORS = [DAY, DAY, -DAY, 60 * MINUTE, -60 * MINUTE];
const TELLING_FIELDS = [
  'faultCode',
  'severity',
  'state',
  'closedAt',
  'signals',
];

/**
 * Runs a railway minute by minute against a system, and audits every asset
 * after each call of the feed and after people have acted.
 *
 * A system has `assetIds`, `now()`, `advance(ms)`, `jump(ms)`, `post(events)`,
 * `read()`, `act(alarm, kind)` and `pushedWeight(alarmId)`. It may have a
 * `check(assets)` of its own, which runs with each audit.
 */
export async function simulate(system, { seed, events, serverClockJumps }) {
  const random = seededRandom(seed);
  const counts = {
    events: 0,
    duplicates: 0,
    idRestarts: 0,
    serverClockJumps: 0,
    closes: 0,
    checks: 0,
    masked: 0,
    lookalikes: 0,
  };
  let counter = 0;
  const nextId = () => String(counter++);
  const railway = system.assetIds.map((id) => equipment(id, random, nextId));
  const auditors = new Map(system.assetIds.map((id) => [id, auditor(counts)]));
  const inTransit = new Map();
  const delivered = new WeakSet();
  const contents = new Set();
  let [time, clockError] = [system.now(), 0];

  async function deliver(reports) {
    const result = await system.post(reports.map(({ event }) => event));
    counts.events += reports.length;
    counts.duplicates += result.duplicates;
    const byAsset = new Map();
    for (const report of reports) {
      if (delivered.has(report)) continue;
      delivered.add(report);
      // Ids that restart and a slow clock can repeat an old event exactly.
      const content = JSON.stringify(report.event);
      if (contents.has(content)) {
        counts.lookalikes += 1;
        continue;
      }
      contents.add(content);
      const { assetId } = report.event;
      byAsset.set(assetId, [...(byAsset.get(assetId) ?? []), report]);
    }
    for (const [id, own] of byAsset) auditors.get(id).hear(own, system.now());
  }

  async function audit() {
    const assets = await system.read();
    for (const asset of assets) {
      const fault = auditors.get(asset.id).audit(asset, system.pushedWeight);
      if (!fault) continue;
      const when = new Date(system.now()).toISOString();
      const state = JSON.stringify(
        asset.alarms.map((alarm) => pick(alarm, TELLING_FIELDS)),
      );
      throw new Error(`${fault}; after ${counts.events} at ${when}: ${state}`);
    }
    await system.check?.(assets);
    return assets;
  }

  async function letPeopleAct(assets) {
    for (const alarm of assets.flatMap(({ alarms }) => alarms)) {
      if (alarm.closedAt || !random.chance(0.12)) continue;
      const kind = random.pick(['start', 'close', 'close']);
      await system.act(alarm, kind);
      if (kind !== 'close') continue;
      counts.closes += 1;
      auditors.get(alarm.assetId).noteClose(alarm, system.now());
    }
  }

  function send(report, minute) {
    const due = minute + random.pick(DELAYS);
    if (!inTransit.has(due)) inTransit.set(due, []);
    inTransit.get(due).push(report);
  }

  async function setServerClock(error) {
    await system.jump(error - clockError);
    clockError = error;
    counts.serverClockJumps += 1;
  }

  for (let minute = 0; counts.events < events; minute++) {
    time += MINUTE;
    await system.advance(MINUTE - 2 * CALL_MS);
    if (random.chance(clockError ? 0.3 : serverClockJumps)) {
      await setServerClock(clockError ? 0 : random.pick(SERVER_CLOCK_ERRORS));
    }
    if (random.chance(0.05)) {
      counter = 0;
      counts.idRestarts += 1;
    }
    for (const report of railway.flatMap((asset) => asset.tick(time))) {
      send(report, minute);
      if (random.chance(0.05)) send(report, minute);
    }

    // Two calls a minute, so that people act between an event and the next.
    const calls = [[], []];
    for (const report of inTransit.get(minute) ?? []) {
      random.pick(calls).push(report);
    }
    inTransit.delete(minute);
    for (const reports of calls) {
      await system.jump(CALL_MS);
      await deliver(reports);
      await letPeopleAct(await audit());
    }
  }

  // Once everything works and every clock is right, nothing may stay failing.
  await system.jump(2 * DAY - clockError);
  await deliver(railway.flatMap((asset) => asset.repair(system.now())));
  const stuck = (await audit()).filter(({ alarms }) =>
    alarms.some(({ clearedAt }) => !clearedAt),
  );
  return { ...counts, stuck };
}
