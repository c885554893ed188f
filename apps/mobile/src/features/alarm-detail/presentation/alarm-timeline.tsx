import { type Alarm, joinParts } from '@fault-tracker/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueuedBadge, Section, Timeline } from '@/core/components';
import { useAlarmWrites, useLogbookEntries } from '@/core/sync';
import { useFormat } from '@/core/translations';
import { usePersonName } from '@/features/alarms/presentation/use-person-name';

import { describeEvent } from './describe-event';

/** A chattering fault has hundreds: the raise and the latest are shown first. */
const LATEST_SHOWN = 12;

export function AlarmTimeline({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation(['alarms', 'common']);
  const format = useFormat();
  const nameOf = usePersonName();
  const entries = useLogbookEntries({ alarmId: alarm.id });
  const stepsIn = (entryId: string) =>
    entries.find(({ id }) => id === entryId)?.guidedPath.length;
  // An event that only the phone has is dated when its write was made.
  const queuedTimes = useAlarmWrites(alarm.id)
    .filter(({ refusal }) => !refusal)
    .map(({ madeAt }) => madeAt);
  const [showsAll, setShowsAll] = useState(false);
  const events = [...alarm.events].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at),
  );
  const shown = events.filter(
    (_, index) =>
      showsAll || index === 0 || index >= events.length - LATEST_SHOWN,
  );
  const stops = shown.map((event, index) => {
    const { note, ...look } = describeEvent(event, {
      t,
      nameOf,
      when: format.when,
      stepsIn,
    });
    const actor = event.actorId && nameOf(event.actorId);
    const doubt =
      'doubtfulTime' in event && event.doubtfulTime && t('event.doubtfulTime');
    return {
      ...look,
      key: String(index),
      at: event.at,
      detail: joinParts(', ', format.when(event.at), actor, note, doubt),
      extra: queuedTimes.includes(event.at) && <QueuedBadge />,
    };
  });
  return (
    <Section title={t('detail.timeline')}>
      <Timeline stops={stops} />
      {shown.length < events.length && (
        <Button
          compact
          variant="plain"
          label={t('detail.showAll', { value: events.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
