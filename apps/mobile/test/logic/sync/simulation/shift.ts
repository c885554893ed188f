import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';

import { isCurrent, refusalOf } from '@fault-tracker/contract';

import { remediesIn } from '@/core/sync/view/selectors';

import {
  eventOf,
  minutesAgo,
} from '../../../../../server/test/support/railway';
import { fates } from '../support/network';
import { newPhone } from '../support/phone';

const ASSETS = ['P1', 'P2', 'S1'];
const SEVERITIES = ['info', 'minor', 'minor', 'major'];
const TIMING = { firstRetry: 20, probe: 40, poll: 200, cacheSave: 60 };

/** People rival each other only over the few newest records. */
const CONTESTED = 6;

/** A linear congruential generator, so that a seed repeats its choices. */
function randomOf(seed) {
  let state = Math.imul(seed, 2654435761) >>> 0;
  const next = () =>
    (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return {
    chance: (share) => next() < share,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}

function unreliable(random, tally) {
  const shares = {
    drop: 0.03,
    loseReply: 0.04,
    portal: 0.01,
    expireToken: 0.005,
  };
  return (config, forward) => {
    const fault = Object.keys(shares).find((name) =>
      random.chance(shares[name]),
    );
    if (fault) tally(fault);
    if (config.url.endsWith('/batch')) tally('sharedCall');
    return fates[fault ?? 'pass'](config, forward);
  };
}

const newest = (records, field) =>
  records
    .toSorted((a, b) => b[field].localeCompare(a[field]))
    .slice(0, CONTESTED);

/** One write that this phone's screens would offer, marked so as to be found. */
async function nextCommand(phone, mark, random, railway) {
  const { alarms, logbook, user } = phone.view;
  const alarm = random.pick(newest(alarms.all().filter(isCurrent), 'raisedAt'));
  const own = logbook.all().filter(({ authorId }) => authorId === user.id);
  const entry = random.pick(newest(own, 'createdAt'));
  const assetId = random.pick(ASSETS);

  if (entry && random.chance(0.25)) {
    if (random.chance(0.25)) return { kind: 'delete_entry', entry };
    const text = `${entry.text} ${mark}`;
    return { kind: 'edit_entry', entry, text, photos: entry.photoUrls };
  }
  if (random.chance(0.3)) {
    const place =
      alarm && random.chance(0.6)
        ? { assetId: alarm.assetId, alarmId: alarm.id }
        : { assetId };
    const photos = random.chance(0.05) ? [await phone.takePhoto()] : [];
    return { kind: 'create_entry', ...place, text: mark, photos };
  }
  if (!alarm || random.chance(0.1)) {
    return { kind: 'report', assetId, severity: 'minor', description: mark };
  }
  const details = {
    acknowledge: {},
    start: {},
    assign: {
      assigneeId: random.pick([railway.maintainer, railway.colleague]).id,
    },
    take: { note: mark },
    release: { note: mark },
    hold: { reason: mark, until: minutesAgo(-24 * 60) },
    close: { resolutionCode: 'REPAIRED', resolutionNote: mark },
    contact_support: { channel: 'call' },
  };
  const kind = random.pick(
    Object.keys(details).filter((one) => !refusalOf(alarm, one, user)),
  );
  const seen = kind !== 'contact_support' && { updatedAt: alarm.updatedAt };
  return { kind, alarmId: alarm.id, ...seen, ...details[kind] };
}

/**
 * A maintainer with two phones, a colleague and a manager make `size` writes,
 * while calls fail, apps are killed and the feed raises and clears faults.
 */
export async function workShift(railway, { seed, size, tally }) {
  const random = randomOf(seed);
  const weather = unreliable(randomOf(seed + 1), tally);
  const phones = [];
  for (const user of [
    railway.maintainer,
    railway.maintainer,
    railway.colleague,
    railway.manager,
  ]) {
    const phone = await newPhone(railway, user, { timing: TIMING });
    phone.network.otherwise = weather;
    phones.push(phone);
  }
  const hasSignal = (phone) => phone.network.otherwise === weather;
  const ledger = [];

  for (let step = 0; step < size; step++) {
    const phone = random.pick(phones);
    if (random.chance(0.02)) {
      tally('restart');
      await phone.restart();
    }
    if (random.chance(hasSignal(phone) ? 0.04 : 0.12)) {
      tally('signalChange');
      phone.network.otherwise = hasSignal(phone) ? fates.drop : weather;
      if (random.chance(0.7)) phone.ports.connectivity.emit(hasSignal(phone));
    }
    if (random.chance(0.04)) {
      const faultCode = `F${Math.floor(step / 100)}`;
      const fault = {
        assetId: random.pick(ASSETS),
        faultCode,
        severity: random.pick(SEVERITIES),
      };
      await railway.post(
        eventOf(random.pick(['raise', 'raise', 'clear']), fault),
      );
    }
    const last = phone.refused.at(-1);
    if (last && 'updatedAt' in last.command && random.chance(0.2)) {
      const remedy = random.pick(remediesIn(phone.view, last))?.kind;
      if (remedy) {
        tally(remedy);
        await phone.core.sync.retry(last.id, remedy);
        if (remedy === 'saveInLogbook') {
          ledger.find(({ id }) => id === last.id).isSavedAsEntry = true;
        }
      }
    }

    const mark = `<${step}>`;
    const command = await nextCommand(phone, mark, random, railway);
    ledger.push({ id: await phone.enqueue(command), mark, command, phone });

    await nextTurn();
    while (hasSignal(phone) && phone.waiting.length > 8) await sleep(2);
  }

  for (const phone of phones) phone.goOnline();
  for (const phone of phones) await phone.settle();
  return { phones, ledger };
}
