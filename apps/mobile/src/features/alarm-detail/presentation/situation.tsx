import { type Alarm, holdOf, isCurrent } from '@fault-tracker/contract';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Layers from 'lucide-react-native/icons/layers';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import { useLogbookEntries, usePlannedWorkOf, useUser } from '@/core/sync';
import { useFormat, useNow } from '@/core/translations';
import { usePersonName } from '@/features/alarms/presentation/use-person-name';
import { useRelatedAlarms } from '@/features/alarms/presentation/use-related';

import { latestNoteOf } from '../domain/latest-note';
import type { AlarmActions } from './use-alarm-actions';

/** The rest of a long note is in the timeline or the logbook, further down. */
const NOTE_LINES = 6;

interface SituationProps {
  alarm: Alarm;
  actions: AlarmActions;
}

/** What someone who comes to an open alarm needs to know first. */
export function Situation({ alarm, actions }: SituationProps) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const user = useUser();
  const nameOf = usePersonName();
  const hold = holdOf(alarm, useNow());
  const work = usePlannedWorkOf()(alarm.assetId);
  const entries = useLogbookEntries({ alarmId: alarm.id });
  if (!isCurrent(alarm)) return null;
  const note = latestNoteOf(alarm, entries, hold);
  return (
    <>
      {hold && (
        <Banner
          tone="neutral"
          icon={Pause}
          title={t('hold.until', { time: format.when(hold.until) })}
          message={hold.reason}
          action={
            alarm.assigneeId === user.id
              ? {
                  variant: 'raised',
                  label: t('hold.end'),
                  onPress: actions.buttons.take.onPress,
                }
              : undefined
          }
        />
      )}
      {work && (
        <Banner
          tone="neutral"
          icon={HardHat}
          title={t('detail.plannedWork', { time: format.when(work.until) })}
          message={work.reason}
        />
      )}
      {note && (
        <Banner
          tone="action"
          icon={MessageSquareText}
          title={t(
            note.authorId === user.id ? 'detail.yourNote' : 'detail.note',
            {
              name: nameOf(note.authorId ?? ''),
              time: format.when(note.at),
            },
          )}
          message={note.text}
          maxLines={NOTE_LINES}
        />
      )}
    </>
  );
}

export function RelatedBanner({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('alarms');
  const { section, otherCount: count } = useRelatedAlarms()(alarm);
  if (count === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon={Layers}
      title={t('related.more', { count, place: section?.name })}
      onPress={() =>
        router.push({
          pathname: '/alarm/[id]/related',
          params: { id: alarm.id },
        })
      }
    />
  );
}
