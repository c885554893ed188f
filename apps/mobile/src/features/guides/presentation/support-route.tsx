import { useRouteParams } from '@/core/routing';
import { SupportPage } from '@/features/support/presentation/support-page';

import { useStepsTried } from './use-fix';

/** The support page, with the steps tried on the alarm that the route names. */
export function SupportRoute() {
  const { alarmId = '' } = useRouteParams<{ alarmId?: string }>();
  return <SupportPage alarmId={alarmId} steps={useStepsTried(alarmId)} />;
}
