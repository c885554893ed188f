import { useCore } from '../../core-context';
import { closedAlarmsOf, currentAlarmsOf, markOf } from '../view/selectors';
import { useServerQuery } from './server-reads';
import { useView } from './use-view';

export const useAlarm = (id: string) => useView(({ alarms }) => alarms.get(id));

/** As `useAlarm`, and fetches an alarm that is not in the replica. */
export function useAlarmLookup(id: string) {
  const { sync } = useCore();
  const alarm = useAlarm(id);
  const { failure, refetch } = useServerQuery(
    ['alarm', id],
    () => sync.fetchAlarm(id),
    { enabled: !alarm, staleTime: 0 },
  );
  return { alarm, failure: alarm ? null : failure, refetch };
}

/** Worst first, then newest first. */
export const useCurrentAlarms = () =>
  useView(({ alarms }) => currentAlarmsOf(alarms.all()));

/** The recently closed, last closed first. */
export const useClosedAlarms = () =>
  useView(({ alarms }) => closedAlarmsOf(alarms.all()));

/** The waiting and refused writes on an alarm, its new entries included. */
export const useAlarmWrites = (alarmId: string) =>
  useView(({ alarms }) => alarms.writesOn(alarmId));

export const useAlarmMark = (alarmId: string) =>
  useView(({ alarms }) => markOf(alarms.writesOn(alarmId)));

/** The user's last close of this alarm that was refused, and is not yet dealt with. */
export function useRefusedClose(alarmId: string) {
  const write = useAlarmWrites(alarmId).findLast(
    ({ command, refusal }) => command.kind === 'close' && refusal,
  );
  return write?.command.kind === 'close'
    ? { ...write.command, writeId: write.id }
    : undefined;
}
