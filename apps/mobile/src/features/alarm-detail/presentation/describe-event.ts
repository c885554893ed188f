import { type AlarmEvent, joinParts, loserOf } from '@fault-tracker/contract';
import type { TFunction } from 'i18next';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Headset from 'lucide-react-native/icons/headset';
import Mail from 'lucide-react-native/icons/mail';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';

import { ALARM_STATE_LOOKS, type Glyph, type Look } from '@/core/components';
import type { Tone } from '@/core/theme';

const NAMES_SHOWN = 5;

type Description = Look & { title: string; note?: string | undefined };

const stop = (
  icon: Glyph,
  tone: Tone,
  title: string,
  note?: string,
): Description => ({ icon, tone, title, note });

interface Wording {
  t: TFunction<['alarms', 'common']>;
  nameOf: (id: string) => string;
  when: (at: string) => string;
  /** The length of an entry's path now; the event has only its first. */
  stepsIn: (entryId: string) => number | undefined;
}

export function describeEvent(
  event: AlarmEvent,
  { t, nameOf, when, stepsIn }: Wording,
): Description {
  const loserId = loserOf(event);
  const takenFrom = loserId && t('event.previous', { name: nameOf(loserId) });
  switch (event.kind) {
    case 'raised':
    case 'acknowledged':
    case 'closed':
      return {
        ...ALARM_STATE_LOOKS[event.kind],
        title: t(`common:alarmState.${event.kind}`),
      };
    case 'cleared':
      return { ...ALARM_STATE_LOOKS.cleared, title: t('event.cleared') };
    case 'cleared_by_hand':
      return {
        ...ALARM_STATE_LOOKS.cleared,
        title: t('clear.event'),
        note: event.reason,
      };
    case 'started':
      return {
        ...ALARM_STATE_LOOKS.in_progress,
        title: t('event.started'),
        note:
          event.sharedWithId &&
          t('event.assignee', { name: nameOf(event.sharedWithId) }),
      };
    case 'worsened':
      return stop(
        TrendingUp,
        'critical',
        t('event.worsened'),
        t(`common:severity.${event.severity}`),
      );
    case 'returned':
      return stop(
        Repeat,
        'major',
        t('event.returned'),
        event.chatter ? t('event.chatter') : undefined,
      );
    case 'notified': {
      if (event.userCount === 0)
        return stop(BellOff, 'major', t('event.nobodyNotified'));
      const names = event.userIds.slice(0, NAMES_SHOWN).map(nameOf);
      const count = event.userCount - names.length;
      if (count > 0) names.push(t('event.others', { count }));
      return stop(Send, 'neutral', t('event.notified'), names.join(', '));
    }
    case 'reminded':
      return stop(BellRing, 'major', t('event.reminded'));
    case 'timed_alert':
      return stop(BellRing, 'major', t(`event.timed.${event.reason}`));
    case 'assigned':
      return stop(
        User,
        'action',
        t('event.assigned'),
        joinParts(
          ', ',
          t('event.assignee', { name: nameOf(event.assigneeId) }),
          takenFrom,
        ),
      );
    case 'taken':
      return stop(
        User,
        'action',
        t(
          loserId
            ? 'event.takenOver'
            : event.previousAssigneeId
              ? 'event.resumed'
              : 'event.taken',
        ),
        joinParts(', ', takenFrom, event.note),
      );
    case 'released':
      return stop(
        UserX,
        'major',
        t(event.actorId ? 'event.released' : 'event.releasedByServer'),
        joinParts(', ', takenFrom, event.note),
      );
    case 'held':
      return stop(
        Pause,
        'neutral',
        t('event.held'),
        joinParts(
          ', ',
          t('event.until', { time: when(event.until) }),
          event.reason,
        ),
      );
    case 'logged': {
      if (event.guidedSteps === 0)
        return stop(NotebookPen, 'action', t('event.logged'));
      const count = stepsIn(event.entryId);
      const steps = count ? t('event.steps', { count }) : undefined;
      return stop(NotebookPen, 'action', t('event.guidedFix'), steps);
    }
    case 'escalated':
      return stop(
        Headset,
        'major',
        t('event.escalated'),
        event.steps.map((step) => `\n${step}`).join(''),
      );
    case 'support_contacted':
      return stop(
        event.channel === 'call' ? Phone : Mail,
        'action',
        t(`event.${event.channel}`),
      );
    case 'work_order_sent':
      return stop(ClipboardCheck, 'success', t('event.workOrderSent'));
    case 'work_order_failed':
      return stop(
        ClipboardX,
        'critical',
        t('event.workOrderFailed'),
        t('event.attempts', { count: event.attempts }),
      );
    case 'work_order_retried':
      return stop(RefreshCw, 'action', t('event.workOrderRetried'));
  }
}
