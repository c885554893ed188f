import { faultKey } from '@fault-tracker/contract';

import type { StoredAlarm } from '../alarms/stored-alarm';
import type { Raise } from './alarm-steps';
import { applyRaise } from './fault-rules';

/** One asset's feed alarms, by fault, while a batch is being applied. */
export class AssetFaults {
  readonly #faults = new Map<string, StoredAlarm[]>();

  constructor(
    readonly assetId: string,
    alarms: readonly StoredAlarm[],
    readonly now: number,
  ) {
    for (const alarm of alarms) {
      this.change(alarm.faultCode, (earlier) => [...earlier, alarm]);
    }
  }

  get alarms(): StoredAlarm[] {
    return [...this.#faults.values()].flat();
  }

  alarmsOf(faultCode: string): StoredAlarm[] {
    return this.#faults.get(faultKey(faultCode)) ?? [];
  }

  change(faultCode: string, step: (alarms: StoredAlarm[]) => StoredAlarm[]) {
    this.#faults.set(faultKey(faultCode), step(this.alarmsOf(faultCode)));
  }

  raise(raise: Raise) {
    this.change(raise.faultCode, (own) => applyRaise(own, raise, this.now));
  }
}
