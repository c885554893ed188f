import { iso } from '../../src/core/clock';
import { applyClear } from '../../src/features/feed/fault-rules';
import { saveAlarms } from '../../src/features/alarms/store';
import { newAlarm, withCommand } from '../../src/features/alarms/stored-alarm';
import { addNodes } from '../../src/features/assets/register';
import { pointsSamples } from '../../src/features/feed/tables';
import { newOrganisation } from '../support';

const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** An organisation with one points machine, and ways to give it a past. */
export async function newMachine(assetId = 'P 1/A') {
  const org = await newOrganisation();
  const { scope, manager } = org;
  const now = Date.now();

  const addMachines = (ids) =>
    scope.write((tx) =>
      addNodes(
        tx,
        ids.map((id) => ({
          id,
          name: id,
          level: 'asset',
          type: 'points',
          lat: 50,
          lng: 8,
        })),
      ),
    );
  await addMachines([assetId]);

  /** Throws that alternate in direction, evenly over the last `days`. */
  const addThrows = (count, days, change = () => ({})) =>
    scope.write((tx) =>
      tx.insertMany(
        pointsSamples,
        Array.from({ length: count }, (_, index) => {
          const daysAgo = ((index + 0.5) * days) / count;
          const direction = index % 2 ? 'reverse' : 'normal';
          return {
            assetId,
            at: iso(now - daysAgo * DAY),
            direction,
            throwTimeMs: direction === 'normal' ? 3000 : 4500,
            peakCurrentA: 4,
            ...change({ index, daysAgo, direction }),
          };
        }),
      ),
    );

  /** A fault that was live for `hours`, and closed `lateHours` after that. */
  function addFault({ daysAgo, hours, lateHours = 0, severity = 'critical' }) {
    const raised = now - daysAgo * DAY;
    const fault = { assetId, faultCode: 'F', severity, description: 'Fault' };
    const at = raised + hours * HOUR;
    const [cleared] = applyClear(
      [newAlarm(fault, raised)],
      { at, statedAt: at },
      now,
    );
    const after = withCommand(
      cleared,
      { kind: 'close', resolutionCode: 'REPAIRED' },
      manager.user,
      iso(raised + (hours + lateHours) * HOUR),
    );
    return scope.write((tx) => saveAlarms(tx, [{ after }]));
  }

  return { ...org, params: { assetId }, addMachines, addThrows, addFault };
}
