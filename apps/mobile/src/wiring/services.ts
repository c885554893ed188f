import { createCore } from '@/core/create-core';
import type { CorePorts } from '@/core/ports/types';
import type { Timing } from '@/core/timing';
import { createAlarmHistory } from '@/features/alarms/data/alarm-history';
import { createFixRepository } from '@/features/guides/data/fix-repository';
import { GuidedFixes } from '@/features/guides/domain/guided-fixes';

/** Everything that the app needs from the device. */
export type AppPorts = CorePorts;

export type Services = ReturnType<typeof createServices>;

/** The composition root. It runs in plain Node, given other ports. */
export function createServices(ports: AppPorts, timing?: Timing) {
  const core = createCore(ports, timing);

  const fixes = new GuidedFixes({
    ...core,
    repository: createFixRepository(core.userStore),
  });
  core.session.whileSignedIn(() => fixes.run());

  return {
    ...core,
    fixes,
    alarmHistory: createAlarmHistory(core.api),
  };
}
