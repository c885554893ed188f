import type { Alarm, Guide } from '@fault-tracker/contract';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { alarmHref } from '@/core/routing';
import { useUser } from '@/core/sync';
import { mustAskAboutColleague } from '@/features/alarms/domain/ownership';
import { useServices } from '@/wiring';

import { useFixes, useSaveCheck } from '../use-fix';

/**
 * Begins or resumes the alarm's fix whenever the user comes back to the page.
 * Nothing of it may be shown before `isReady`, as safety may have lapsed.
 */
export function useFixOnScreen(
  alarmId: string,
  alarm: Alarm | undefined,
  guide: Guide | undefined,
) {
  const { fixes } = useServices();
  const check = useSaveCheck();
  const inProgress = useFixes();
  const [isReady, setReady] = useState(false);
  const canBegin = !!inProgress && !!alarm;
  const hasGuide = !!guide;
  const user = useUser();
  const fix = inProgress?.get(alarmId);
  const mustAsk = !fix && !!alarm && mustAskAboutColleague(alarm, user.id);

  // A synced change of the alarm or the guide is not a reason to begin again.
  const latest = useRef({ alarm, guide, check, mustAsk });
  useEffect(() => {
    latest.current = { alarm, guide, check, mustAsk };
  });

  useEffect(() => {
    const leave = fixes.show(alarmId);
    return () => void latest.current.check(leave());
  }, [fixes, alarmId]);

  useFocusEffect(
    useCallback(() => {
      if (!canBegin) return;
      // A link has skipped Alarm Detail, which asks about the colleague.
      if (latest.current.mustAsk) {
        router.dismissTo(alarmHref(alarmId));
        return;
      }
      const begin = () => {
        const { alarm, guide, check } = latest.current;
        if (alarm) void check(fixes.begin(alarm, hasGuide ? guide : undefined));
      };
      begin();
      setReady(true);
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') begin();
      });
      return () => subscription.remove();
    }, [fixes, alarmId, canBegin, hasGuide]),
  );

  return {
    fix,
    isReady,
    isBeginning: canBegin && !isReady,
  };
}
