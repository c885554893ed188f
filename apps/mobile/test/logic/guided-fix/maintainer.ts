import { answerIndexFor, positionOf } from '@fault-tracker/contract';
import { expect } from 'vitest';

import { resolutionOf, stepsTried } from '@/features/guides/domain/fix-path';
import { blankOf, commandOf } from '@/features/logbook/domain/draft';
import { entriesMatching } from '@/core/sync/view/selectors';

import { fixesOn } from './fixes-on';
import { Witness } from './witness';

const MINUTE = 60_000;
const READINGS = [
  -1, 0, 0.5, 1.2, 3, 5, 12, 20, 24, 45, 50, 55, 110, 121.5, 999,
];

/** A pause is not a tap, so its line is left out of every comparison. */
export const tapped = (lines) =>
  lines.filter((line) => line !== 'Resumed after a break');

/** What a maintainer can do on one alarm, through the app's own logic. */
export async function maintainerAt(alarm, guide, phone, clock) {
  let { fixes, stop } = await fixesOn(phone);
  let witness = new Witness();
  let editor;
  let needsConfirming = false;
  /** Every fix so far, and the steps that each escalation should carry. */
  const ended = [];
  const escalations = [];

  const fix = () => fixes.store.getState().fixes.get(alarm.id);
  const screen = () => positionOf(guide, fix().moves);
  const done = async (outcome) => (await outcome)._unsafeUnwrap();
  const begin = () => done(fixes.begin(phone.view.alarms.get(alarm.id), guide));
  const summary = () =>
    stepsTried(
      entriesMatching({ alarmId: alarm.id })(phone.view.logbook.all()),
      fix(),
      'en',
    );
  const expectedSummary = () => [
    ...ended.flatMap(({ path, isDeleted }) => (isDeleted ? [] : path)),
    ...witness.pathAt(screen()),
  ];

  async function tap(move) {
    await done(fixes.advance(alarm.id, move));
    if (screen().kind === 'escalation')
      escalations.push(expectedSummary().slice(0, -1));
  }

  function confirm(node, move) {
    const line = `${node.question} · Confirmed`;
    if (move.kind === 'answer') witness.answered(line);
    else witness.saw(line);
    needsConfirming = false;
    return tap({ ...move, nodeId: node.id });
  }

  function answer(node, pick) {
    const reading =
      node.kind === 'value' ? READINGS[pick % READINGS.length] : undefined;
    const answerIndex =
      reading === undefined
        ? pick % node.answers.length
        : answerIndexFor(node, reading);
    const { label } = node.answers[answerIndex];
    const result =
      reading === undefined ? label : `${reading} ${node.unit} (${label})`;
    witness.answered(`${node.question} · ${result}`);
    return tap({ kind: 'answer', nodeId: node.id, answerIndex, reading });
  }

  function open(actions, pick) {
    const action = actions[pick % actions.length];
    witness.left(screen(), action);
    return tap({ kind: 'open', actionId: action.id });
  }

  async function pass(ms) {
    await clock.jump(ms);
    phone.wait(ms);
  }

  async function end() {
    const { kind } = screen();
    const { text, isDeleted, results } = witness;
    ended.push({
      id: fix().entryId,
      path: witness.pathAt(screen()),
      kind,
      text,
      isDeleted,
      results,
    });
    await done(fixes.end(alarm.id));
  }

  const isOver = () => ['fixed', 'escalation'].includes(screen().kind);
  const acts = {
    async next(pick) {
      const { kind, node, action, actions } = screen();
      if (kind === 'confirm' || (kind === 'result' && pick % 2)) {
        await confirm(node, { kind: 'confirm' });
      } else if (kind === 'step') {
        await (node.kind === 'safety'
          ? confirm(node, { kind: 'answer', answerIndex: 0 })
          : answer(node, pick));
      } else if (kind === 'action' || kind === 'result') {
        const fixed = pick % 3 === 0;
        witness.reported(action, fixed);
        await tap({ kind: 'outcome', actionId: action.id, fixed });
      } else if (kind === 'alternatives') {
        await open(actions, pick);
      } else if (pick % 2) {
        await acts.back();
      } else if (kind === 'escalation') {
        await end();
        witness = new Witness();
        editor = undefined;
        await pass(MINUTE);
        await begin();
      }
    },
    async back() {
      witness.steppedBack(screen());
      await done(fixes.back(alarm.id));
    },
    async shortcut(pick) {
      if (!isOver()) await open(guide.actions, pick);
    },
    async escalate() {
      const { kind, node } = screen();
      if (isOver()) return;
      if (kind !== 'result' && node?.kind === 'safety') {
        witness.answered(`${node.question} · Not confirmed`);
        return tap({ kind: 'refuse', nodeId: node.id });
      }
      witness.left(screen());
      await tap({ kind: 'escalate' });
    },
    async pause() {
      const { kind } = screen();
      await pass(20 * MINUTE);
      await begin();
      needsConfirming = true;
      if (kind === 'action') expect(screen().kind).toBe('result');
    },
    async restart() {
      await phone.cached();
      stop();
      await phone.restart();
      ({ fixes, stop } = await fixesOn(phone));
      await begin();
    },
    leave: () => done(fixes.show(alarm.id)()),
    signal: (pick) => (pick % 2 ? phone.goOffline() : phone.goOnline()),
    /** The editor is opened by one act and saved by the next, with taps between. */
    async edit(pick) {
      if (!editor)
        return void (editor = blankOf({ entryId: fix().entryId }, phone.view));
      witness.text = `Note ${pick}`;
      const command = commandOf({ ...editor, text: witness.text });
      if (command) await phone.enqueue(command);
      editor = undefined;
    },
    async remove() {
      if (!phone.view.logbook.get(fix().entryId)) return;
      await phone.remove(fix().entryId);
      witness.isDeleted = true;
      editor = undefined;
    },
  };

  await begin();
  return {
    async act(name, pick) {
      await acts[name](pick);
      expect(tapped(summary())).toEqual(expectedSummary());
      const { kind, node } = screen();
      const showsWork =
        kind === 'action' || (kind === 'step' && node.kind !== 'safety');
      expect(showsWork && needsConfirming).toBe(false);
    },

    /** Closes the alarm as the close sheet does, and gives the witness's account. */
    async close() {
      const { kind, action } = screen();
      const path = expectedSummary();
      await phone.act('close', alarm, {
        guidedPath: summary(),
        ...resolutionOf(fix(), 'en'),
      });
      await end();
      stop();
      phone.goOnline();
      await phone.settle();
      return {
        fixes: ended,
        escalations,
        path,
        cure: kind === 'fixed' ? action : null,
      };
    },
  };
}
