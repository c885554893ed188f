import {
  hasAvailableMaintainer,
  needsTaking,
  plannedWorkAt,
  recipientsOf,
} from '@fault-tracker/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import {
  useAssetLayout,
  useCurrentAlarms,
  usePlannedWork,
  useRoster,
  useUser,
} from '@/core/sync';
import { useNow } from '@/core/translations';

/** Tells a manager that an alert would reach, or has reached, no maintainer. */
export function NoMaintainerBanner() {
  const isManager = useUser().role === 'manager';
  const hasRoster = useRoster().length > 0;
  return isManager && hasRoster ? <Warning /> : null;
}

function Warning() {
  const { t } = useTranslation('alerts');
  const roster = useRoster();
  const now = useNow();
  const count = useUnattendedCount();
  const hasAnyone = hasAvailableMaintainer(roster, now);
  if (hasAnyone && count === 0) return null;
  return (
    <Banner
      tone={count > 0 ? 'critical' : 'major'}
      icon={UserX}
      title={
        hasAnyone ? t('noMaintainer.some', { count }) : t('noMaintainer.all')
      }
      message={t('noMaintainer.why')}
    />
  );
}

function useUnattendedCount() {
  const roster = useRoster();
  const now = useNow();
  const works = usePlannedWork();
  const { assets } = useAssetLayout();
  const areaIds = new Set(roster.flatMap((person) => person.areaIds));
  // In a storm, many alarms concern the same people.
  const isUnattended = new Map<string, boolean>();

  return useCurrentAlarms().filter((alarm) => {
    if (!needsTaking(alarm, now)) return false;
    const placeIds = assets.placeIds(alarm.assetId);
    if (plannedWorkAt(works, placeIds, now)) return false;
    const areas = placeIds.filter((id) => areaIds.has(id));
    const key = [alarm.severity, alarm.assigneeId, ...areas].join('\n');
    if (!isUnattended.has(key)) {
      const alert = { ...alarm, reason: 'raised', actorId: null } as const;
      isUnattended.set(
        key,
        recipientsOf(alert, roster, areas, now).noMaintainer,
      );
    }
    return isUnattended.get(key);
  }).length;
}
