import { Column } from '@/core/components';
import { useAlarmWrites } from '@/core/sync';

import { WriteCard } from './write-card';

/** What the server refused on this alarm; nothing when all is well. */
export function RefusedWrites({ alarmId }: { alarmId: string }) {
  const refused = useAlarmWrites(alarmId).filter(({ refusal }) => refusal);
  if (refused.length === 0) return null;
  return (
    <Column gap="sm" role="alert">
      {refused.map((write) => (
        <WriteCard key={write.id} write={write} isOnAlarm />
      ))}
    </Column>
  );
}
