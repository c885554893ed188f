import { applyAlarmCommand } from '../../src';

export const maintainer = { id: 'maintainer', role: 'maintainer' };
export const colleague = { id: 'colleague', role: 'maintainer' };
export const manager = { id: 'manager', role: 'manager' };
export const otherManager = { id: 'other-manager', role: 'manager' };

const START = '2026-03-01T00:00:00.000Z';
export const HOLD_END = '2026-03-02T00:00:00.000Z';
const next = (alarm) =>
  new Date(Date.parse(alarm.updatedAt) + 1000).toISOString();

export const raised = {
  source: 'feed',
  state: 'raised',
  acknowledgedAt: null,
  clearedAt: null,
  closedAt: null,
  assigneeId: null,
  updatedAt: START,
  events: [{ kind: 'raised', at: START, recordedAt: START, actorId: null }],
};

/** A step of a story: someone's command. */
export const by =
  (actor, kind, fields = {}) =>
  (alarm) =>
    applyAlarmCommand(
      alarm,
      { kind, resolutionCode: 'REPAIRED', until: HOLD_END, ...fields },
      { actor, at: next(alarm), recordedAt: next(alarm) },
    );

export const assigns = (actor, assignee) =>
  by(actor, 'assign', { assigneeId: assignee.id });

const byServer =
  (kind, fieldsAt, detail = {}) =>
  (alarm) => {
    const at = next(alarm);
    const event = { kind, at, recordedAt: at, actorId: null, ...detail };
    const events = [...alarm.events, event];
    return { ...alarm, ...fieldsAt(at), updatedAt: at, events };
  };

export const clears = byServer('cleared', (at) => ({
  state: 'cleared',
  clearedAt: at,
}));
export const returns = byServer('returned', () => ({
  state: 'raised',
  acknowledgedAt: null,
  clearedAt: null,
}));
export const chatters = byServer(
  'returned',
  () => ({ state: 'acknowledged', clearedAt: null }),
  { chatter: true },
);
export const worsens = byServer('worsened', () => ({}), {
  severity: 'critical',
});
export const notifies = byServer('notified', () => ({}));

export const after = (steps, alarm = raised) =>
  steps.reduce((current, step) => step(current), alarm);
