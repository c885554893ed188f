import { useLocalSearchParams } from 'expo-router';

import { SupportPage } from '@/features/support/presentation/support-page';

import { useStepsTried } from './use-fix';

/** The support page, with the steps tried on the alarm that the route names. */
export function SupportRoute() {
  const { alarmId = '' } = useLocalSearchParams<{ alarmId?: string }>();
  return <SupportPage alarmId={alarmId} steps={useStepsTried(alarmId)} />;
}
