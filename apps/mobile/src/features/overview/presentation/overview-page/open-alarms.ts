import { router } from 'expo-router';

import type { ListFilter } from '@/features/alarms/domain/list-filter';

export const openAlarms = (params: ListFilter) =>
  router.navigate({ pathname: '/alarms', params });
